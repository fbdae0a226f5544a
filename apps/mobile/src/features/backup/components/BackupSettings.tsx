import { findImportLimitError, planImport } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, SectionHeading, SettingsRow } from '@/shared/components';
import { useAppSelector } from '@/state';
import { useBackupExport } from '../hooks/useBackupExport';
import { useBackupFile } from '../hooks/useBackupFile';
import { selectBackupContent } from '../services/backupContent';
import { ImportErrorSheet } from './ImportErrorSheet';
import { ImportPreviewSheet } from './ImportPreviewSheet';

export function BackupSettings(): ReactElement {
  const { t } = useTranslation();
  const content = useAppSelector(selectBackupContent);
  const { exportBackup } = useBackupExport();
  const { backup, error: fileError, pickFile, closeFile } = useBackupFile();

  const hasContent = [content.followedTeams, content.groups, content.knockouts].some(
    ({ length }) => length > 0,
  );
  const plan = backup && planImport(content, backup);
  const error = plan ? findImportLimitError(content, plan) : fileError;

  return (
    <>
      <SectionHeading title={t('backup.title')} />
      <RowGroup>
        <SettingsRow
          icon="share-outline"
          title={t('backup.export.title')}
          caption={t(hasContent ? 'backup.export.caption' : 'backup.export.emptyCaption')}
          onPress={hasContent ? () => exportBackup(content) : undefined}
        />
        <SettingsRow
          icon="download-outline"
          title={t('backup.import.title')}
          caption={t('backup.import.caption')}
          onPress={() => void pickFile()}
        />
      </RowGroup>
      {error && (
        <ImportErrorSheet error={error} onPickFile={() => void pickFile()} onClose={closeFile} />
      )}
      {plan && !error && (
        <ImportPreviewSheet plan={plan} exportedAt={backup.exportedAt} onClose={closeFile} />
      )}
    </>
  );
}
