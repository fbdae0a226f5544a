import type { FileTransfer } from '@/platform/fileTransfer';
import { downloadFile } from './downloadFile';

/** A download stands in for the share sheet, and a file input for the document picker. */
export const browserFileTransfer: FileTransfer = {
  shareJsonFile({ fileName, text }) {
    const url = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    downloadFile(url, fileName);
    URL.revokeObjectURL(url);
    return Promise.resolve();
  },

  pickJsonFile() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    });
  },
};
