export { DeadlineCountdown } from './components/countdowns';
export { MarketLabel } from './components/MarketLabel';
export { PartialsScreen } from './components/PartialsScreen';
