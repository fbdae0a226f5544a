export { CompareScreen } from './components/CompareScreen';
export { WinProbabilityBar } from './components/WinProbabilityBar';
export { useWinPercentage } from './hooks/useWinPercentage';
