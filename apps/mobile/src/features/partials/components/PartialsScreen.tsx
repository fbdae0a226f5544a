import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  IconButton,
  Notice,
  Screen,
  Skeleton,
  SkeletonRows,
} from '@/shared/components';
import { useErrorMessage } from '@/shared/i18n';
import { selectFollowedTeams, selectIsSignedIn, useAppSelector, useMarket } from '@/state';

import { PartialsList } from './PartialsList';
import { RoundHeader } from './RoundHeader';

const SKELETON_ROW_COUNT = 8;

function NoFollowedTeams(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return (
    <EmptyState
      icon="shield-half"
      title={t(isSignedIn ? 'partials.addTeam' : 'partials.empty.title')}
      message={t('partials.empty.message')}
    >
      <Button
        icon="search"
        label={t('common.actions.searchTeam')}
        onPress={() => navigation.navigate('TeamSearch')}
      />
      {!isSignedIn && (
        <Button
          variant="secondary"
          label={t('common.actions.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </EmptyState>
  );
}

export function PartialsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { market, isLoading, error, staleness, refresh } = useMarket();
  const hasFollowedTeams = useAppSelector((state) => selectFollowedTeams(state).length > 0);
  const header = market ? (
    <RoundHeader market={market} isStale={staleness !== null} />
  ) : (
    <Skeleton className="h-24 rounded-liveCard" />
  );
  const screenProps = {
    title: t('common.tabs.partials'),
    staleness,
    actions: (
      <IconButton
        variant="accent"
        icon="add"
        accessibilityLabel={t('partials.addTeam')}
        onPress={() => navigation.navigate('TeamSearch')}
      />
    ),
  };

  // The first steps stay on offer whether or not the market status has loaded.
  if (!hasFollowedTeams) {
    const retryAction = { label: t('common.actions.retry'), onPress: (): void => void refresh() };
    return (
      <Screen {...screenProps} variant="tab" onRefresh={refresh}>
        {error ? (
          <Notice tone="warning" message={getErrorMessage(error)} action={retryAction} />
        ) : (
          header
        )}
        <NoFollowedTeams />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      variant="tab"
      isScrollable={false}
      isLoading={isLoading}
      error={error}
      onRetry={refresh}
      skeleton={
        <>
          {header}
          <SkeletonRows rowCount={SKELETON_ROW_COUNT} />
        </>
      }
    >
      <PartialsList header={header} onRefresh={refresh} />
    </Screen>
  );
}
