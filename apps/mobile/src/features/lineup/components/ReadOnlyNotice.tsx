import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/shared/components';
import { selectUnsavedDraft, useAppSelector } from '@/state';
import type { ReadOnlyReason } from '../hooks/useLineupEditor';

interface ReadOnlyNoticeProps {
  reason: ReadOnlyReason;
  onRetry?: () => unknown;
}

export function ReadOnlyNotice({ reason, onRetry }: ReadOnlyNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnsavedDraft = useAppSelector(selectUnsavedDraft) !== null;
  if (reason === 'closed' && hasUnsavedDraft) {
    return <Notice tone="warning" message={t('lineup.readOnly.closedWithDraft')} />;
  }

  const retryAction = onRetry && { label: t('common.actions.retry'), onPress: onRetry };
  const actions: Partial<Record<ReadOnlyReason, ComponentProps<typeof Notice>['action']>> = {
    sessionExpired: {
      label: t('common.actions.signIn'),
      onPress: () => navigation.navigate('SignIn'),
    },
    maintenance: retryAction,
    unreachable: retryAction,
    gameUnreachable: retryAction,
  };
  return (
    <Notice
      icon="lock-closed-outline"
      message={t(`lineup.readOnly.${reason}`)}
      action={actions[reason]}
    />
  );
}
