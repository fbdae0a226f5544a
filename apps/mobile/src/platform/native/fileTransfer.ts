import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileTransfer } from '../fileTransfer';

const JSON_MIME_TYPE = 'application/json';

// Android has no type for the .json extension before version 10, and other apps can relabel a file.
const PICKABLE_MIME_TYPES = [JSON_MIME_TYPE, 'application/octet-stream', 'text/plain'];

const MODAL_DISMISSAL_MS = 150;

/**
 * iOS presents a system sheet from the topmost modal. If the same press unmounts that modal, the
 * system sheet is dismissed in its place, and the empty modal stays over the app.
 */
function waitForModalDismissal(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, MODAL_DISMISSAL_MS));
}

export const nativeFileTransfer: FileTransfer = {
  async shareJsonFile({ fileName, text, dialogTitle }) {
    // The receiving app can read the file after shareAsync resolves, so it stays in the cache.
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await waitForModalDismissal();
    await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE, UTI: 'public.json', dialogTitle });
  },

  async pickJsonFile() {
    await waitForModalDismissal();
    const { assets } = await getDocumentAsync({ type: PICKABLE_MIME_TYPES });
    const asset = assets?.[0];
    return asset ? new File(asset.uri) : null;
  },
};
