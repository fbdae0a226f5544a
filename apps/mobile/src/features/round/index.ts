export { PlayerDetailScreen } from './components/PlayerDetailScreen';
export { RoundScreen } from './components/RoundScreen';
