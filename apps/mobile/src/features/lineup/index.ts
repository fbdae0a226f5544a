export { lineupApi } from './api/lineupApi';
export { LineupEditorScreen } from './components/LineupEditorScreen';
export { PlayerPickerScreen } from './components/PlayerPickerScreen';
export { ReadOnlyNotice } from './components/ReadOnlyNotice';
export { SignInPrompt } from './components/SignInPrompt';
export { UnsavedChangesCaption } from './components/UnsavedChangesCaption';
export { useSavedLineup } from './hooks/useSavedLineup';
