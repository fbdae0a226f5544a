export { launchBrowser } from './launchBrowser';
export { openPreview, PHONE_VIEWPORT, type Preview } from './openPreview';
export { startStack, type Stack, type StackOptions } from './startStack';
export type { UserDataOptions } from './userData';
