import type { KnockoutLeague } from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackupExport } from '@/features/backup';
import { ActionSheet, ConfirmSheet, IconButton, type SheetAction } from '@/shared/components';
import { knockoutDeleted, useAppDispatch } from '@/state';

export function BracketActions({ knockout }: { knockout: KnockoutLeague }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { exportKnockout } = useBackupExport();
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'delete' | null>(null);
  const { id: knockoutId, name, status } = knockout;

  function deleteKnockout(): void {
    navigation.goBack();
    dispatch(knockoutDeleted(knockoutId));
  }

  const editAction: SheetAction = {
    label: t('common.actions.edit'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('KnockoutCreator', { knockoutId }),
  };
  const actions: SheetAction[] = [
    ...(status === 'pending' ? [editAction] : []),
    {
      label: t('knockouts.bracket.export'),
      icon: 'document-attach-outline',
      onPress: () => exportKnockout(knockout),
    },
    {
      label: t('common.actions.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setVisibleSheet('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon="share-social-outline"
        accessibilityLabel={t('common.actions.share')}
        onPress={() => navigation.navigate('BracketShare', { knockoutId })}
      />
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('common.actions.more')}
        onPress={() => setVisibleSheet('menu')}
      />
      <ActionSheet
        isVisible={visibleSheet === 'menu'}
        title={name}
        actions={actions}
        onClose={() => setVisibleSheet(null)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={visibleSheet === 'delete'}
        title={t('knockouts.bracket.deleteTitle', { name })}
        message={t('knockouts.bracket.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        onConfirm={deleteKnockout}
        onClose={() => setVisibleSheet(null)}
      />
    </>
  );
}
