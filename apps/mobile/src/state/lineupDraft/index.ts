export * from './lineupDraftSlice';
