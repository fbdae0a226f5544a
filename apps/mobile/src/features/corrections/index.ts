export { ScoreCorrectionsCard } from './components/ScoreCorrectionsCard';
