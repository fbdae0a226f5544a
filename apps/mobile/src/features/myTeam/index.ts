export { MyTeamScreen } from './components/MyTeamScreen';
