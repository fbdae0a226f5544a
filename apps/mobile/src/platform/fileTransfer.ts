interface JsonFile {
  fileName: string;
  text: string;
  /** The title of the share sheet, where the system shows one. */
  dialogTitle: string;
}

/** `size` is in bytes, and is known before the content is read. */
export type PickedFile = Pick<Blob, 'size' | 'arrayBuffer'>;

/** Moves files out of the app through the share sheet, and into it through the document picker. */
export interface FileTransfer {
  shareJsonFile: (file: JsonFile) => Promise<void>;
  /** Resolves to null when the user cancels. */
  pickJsonFile: () => Promise<PickedFile | null>;
}
