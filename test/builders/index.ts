export * from './market';
export * from './players';
export * from './teams';
