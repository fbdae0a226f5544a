export * from './editDraft';
export * from './fillEmptySlots';
export * from './formationSlots';
export { computeBalance, type LineupContext } from './lineupContext';
export * from './lineupSlots';
export * from './playerPicker';
export * from './validateLineup';
