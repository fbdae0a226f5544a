import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/shared/components';

export function TeamActions({ teamId, round }: { teamId: number; round?: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon="git-compare-outline"
        accessibilityLabel={t('teams.detail.compare')}
        onPress={() => navigation.navigate('Compare', { teamId, round })}
      />
      <IconButton
        icon="share-social-outline"
        accessibilityLabel={t('common.actions.share')}
        onPress={() => navigation.navigate('TeamShare', { teamId, round })}
      />
    </>
  );
}
