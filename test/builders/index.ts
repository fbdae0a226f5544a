export * from './market';
export * from './players';
export * from './teams';
export * from './lineups';
export * from './scoredLineups';
