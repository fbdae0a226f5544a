export { ADVANCE_MARKET_PATH } from './createApp';
export { LEAGUES } from './data/leagues';
export { TEAM_IDS } from './data/names';
export { startSimulator, type Simulator, type SimulatorOptions } from './startSimulator';
