import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/shared/components';

export function UnsavedChangesCaption(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="label" color="warning" className="text-center">
      {t('lineup.draft.unsaved')}
    </Text>
  );
}
