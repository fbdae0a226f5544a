export { GroupChips } from './components/GroupChips';
export { GroupEditorSheet } from './components/GroupEditorSheet';
export { OwnTeamSheet } from './components/OwnTeamSheet';
