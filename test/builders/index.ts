export * from './knockouts';
export * from './lineups';
export * from './market';
export * from './players';
export * from './scoredLineups';
export * from './teams';
