export * from './lineupEntries';
export * from './livePoints';
export * from './scoringContext';
export * from './scouts';
export * from './substitutions';
export * from './teamScore';
