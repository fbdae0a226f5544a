import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, IconTile, Notice, TeamShield, Text } from '@/shared/components';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';
import {
  selectAccount,
  selectHasImportedLeagues,
  selectIsSessionExpired,
  selectLeagues,
  useAppSelector,
} from '@/state';
import { SignOutButton } from './SignOutButton';

const IMAGE_SIZE = 44;

interface AccountSummaryProps {
  image: ReactNode;
  title: string;
  caption: string;
  action: ReactNode;
}

function AccountSummary({ image, title, caption, action }: AccountSummaryProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <Card className="gap-3 px-3 py-4">
      <View className="flex-row items-center gap-3">
        {image}
        <View accessible accessibilityLabel={`${title}, ${caption}`} className="flex-1">
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </View>
        {!isNarrow && action}
      </View>
      {isNarrow && action}
    </Card>
  );
}

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAppSelector(selectAccount);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const hasImportedLeagues = useAppSelector(selectHasImportedLeagues);
  const leagueCount = useAppSelector(selectLeagues).length;
  const signInAction = {
    label: t('common.actions.signIn'),
    onPress: (): void => navigation.navigate('SignIn'),
  };

  if (!account) {
    return (
      <AccountSummary
        image={<IconTile isRound icon="person-outline" size={IMAGE_SIZE} />}
        title={t('auth.account.guestTitle')}
        caption={t('auth.account.guestCaption')}
        action={<Button isCompact {...signInAction} />}
      />
    );
  }
  const teamName = account.team.name;
  return (
    <>
      <AccountSummary
        image={<TeamShield url={account.team.shieldUrl} size={IMAGE_SIZE} />}
        title={account.nickname || teamName}
        caption={
          hasImportedLeagues
            ? t('auth.account.caption', { teamName, count: leagueCount })
            : teamName
        }
        action={<SignOutButton />}
      />
      {isSessionExpired && (
        <Notice tone="warning" message={t('errors.unauthorized')} action={signInAction} />
      )}
    </>
  );
}
