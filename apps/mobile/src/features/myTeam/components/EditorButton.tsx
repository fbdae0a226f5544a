import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadOnlyNotice, UnsavedChangesCaption } from '@/features/lineup';
import { Button, Text } from '@/shared/components';
import { selectIsOnline, selectIsSignedIn, selectUnsavedDraft, useAppSelector } from '@/state';

export function EditorButton({ isMarketOpen }: { isMarketOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isOnline = useAppSelector(selectIsOnline);
  const hasUnsavedDraft = useAppSelector((state) => selectUnsavedDraft(state) !== null);
  if (!isSignedIn) return <ReadOnlyNotice reason="sessionExpired" />;
  return (
    <>
      {isMarketOpen && hasUnsavedDraft && <UnsavedChangesCaption />}
      {!isOnline && (
        <Text variant="caption" color="textSecondary" className="text-center">
          {t('myTeam.editor.offline')}
        </Text>
      )}
      <Button
        variant={isMarketOpen ? 'primary' : 'secondary'}
        label={t(isMarketOpen ? 'myTeam.editor.edit' : 'myTeam.editor.view')}
        trailingIcon="arrow-forward"
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('LineupEditor')}
      />
    </>
  );
}
