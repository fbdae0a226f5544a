export { SharePreview } from './components/SharePreview';
export { TeamShareScreen } from './components/TeamShareScreen';
