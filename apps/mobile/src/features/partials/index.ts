export { PartialsScreen } from './components/PartialsScreen';
