export { BracketScreen } from './components/BracketScreen';
export { BracketShareScreen } from './components/BracketShareScreen';
export { KnockoutCreatorScreen } from './components/KnockoutCreatorScreen';
export { KnockoutSection } from './components/list/KnockoutSection';
export { useKnockoutResults } from './hooks/useKnockoutResults';
