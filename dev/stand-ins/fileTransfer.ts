import type { FileTransfer } from '@/platform/fileTransfer';

/** A download stands in for the share sheet, and a file input for the document picker. */
export const browserFileTransfer: FileTransfer = {
  shareJsonFile({ fileName, text }) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.click();
    URL.revokeObjectURL(link.href);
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
