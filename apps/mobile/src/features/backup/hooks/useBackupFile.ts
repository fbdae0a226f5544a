import {
  MAX_BACKUP_SIZE_BYTES,
  parseBackup,
  type BackupParseError,
  type ParsedBackup,
} from '@parciometro/domain';
import { useState } from 'react';
import type { FileTransfer } from '@/platform/fileTransfer';
import { useServices } from '@/platform/ServicesContext';

export type BackupFileError = BackupParseError | { code: 'unreadable' };

interface ReadResult {
  value?: ParsedBackup;
  error?: BackupFileError;
}

interface BackupFile {
  backup: ParsedBackup | undefined;
  error: BackupFileError | undefined;
  pickFile: () => Promise<void>;
  closeFile: () => void;
}

async function readPickedFile(fileTransfer: FileTransfer): Promise<ReadResult> {
  try {
    const file = await fileTransfer.pickJsonFile();
    if (!file) return {};
    // Checked here too, so that a file of any size is refused without being loaded into memory.
    if (file.size > MAX_BACKUP_SIZE_BYTES) return { error: { code: 'tooLarge' } };
    return parseBackup(new Uint8Array(await file.arrayBuffer()));
  } catch {
    return { error: { code: 'unreadable' } };
  }
}

export function useBackupFile(): BackupFile {
  const { fileTransfer } = useServices();
  const [result, setResult] = useState<ReadResult>({});
  const closeFile = (): void => setResult({});

  async function pickFile(): Promise<void> {
    // On iOS, a sheet that closes while it presents the picker stays behind and blocks touches.
    closeFile();
    setResult(await readPickedFile(fileTransfer));
  }

  return { backup: result.value, error: result.error, pickFile, closeFile };
}
