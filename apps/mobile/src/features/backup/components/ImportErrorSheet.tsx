import type { ImportLimitError } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/shared/components';
import type { BackupFileError } from '../hooks/useBackupFile';

interface ImportErrorSheetProps {
  error: BackupFileError | ImportLimitError;
  onPickFile: () => void;
  onClose: () => void;
}

export function ImportErrorSheet({
  error,
  onPickFile,
  onClose,
}: ImportErrorSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isVisible
      title={t('backup.import.failed')}
      message={t('backup.import.nothingChanged')}
      errorMessage={t(`backup.errors.${error.code}`, { replace: error })}
      confirmLabel={t('backup.import.pickAnother')}
      onConfirm={onPickFile}
      onClose={onClose}
    />
  );
}
