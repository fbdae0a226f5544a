export * from './compareLineups';
export * from './estimateWinProbability';
