import {
  createBackup,
  MAX_BACKUP_SIZE_BYTES,
  type BackupContent,
  type KnockoutLeague,
} from '@parciometro/domain';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/platform/ServicesContext';
import { useToast } from '@/shared/components';
import { buildFileName } from '../services/buildFileName';

interface BackupExport {
  exportBackup: (content: BackupContent) => void;
  exportKnockout: (knockout: KnockoutLeague) => void;
}

export function useBackupExport(): BackupExport {
  const { t } = useTranslation();
  const { fileTransfer } = useServices();
  const showToast = useToast();

  async function shareContent(content: BackupContent, title: string): Promise<void> {
    const now = new Date();
    const text = JSON.stringify(createBackup(content, now.toISOString()));
    if (new TextEncoder().encode(text).length > MAX_BACKUP_SIZE_BYTES) {
      showToast({ message: t('backup.export.tooLarge'), tone: 'negative' });
      return;
    }
    await fileTransfer.shareJsonFile({
      fileName: buildFileName(title, now),
      text,
      dialogTitle: title,
    });
  }

  function exportContent(content: BackupContent, title: string): void {
    shareContent(content, title).catch(() =>
      showToast({ message: t('backup.export.failed'), tone: 'negative' }),
    );
  }

  return {
    exportBackup: (content) => exportContent(content, t('backup.title')),
    exportKnockout: (knockout) =>
      exportContent({ followedTeams: [], groups: [], knockouts: [knockout] }, knockout.name),
  };
}
