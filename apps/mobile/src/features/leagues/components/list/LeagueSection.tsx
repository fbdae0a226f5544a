import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ApiError } from '@/shared/api/apiError';
import {
  Button,
  Card,
  IconTile,
  LiveLabel,
  Notice,
  SectionHeading,
  Skeleton,
  Text,
} from '@/shared/components';
import { useErrorMessage } from '@/shared/i18n';
import {
  selectAccount,
  selectHasImportedLeagues,
  selectIsLive,
  selectIsSessionExpired,
  selectLeagues,
  useAppSelector,
  useMarket,
} from '@/state';
import { isLargeLeague } from '../../services/mergeStandingsPages';
import { CHAMPIONSHIP_SELECTION, resolveScope } from '../../services/standingsSelection';
import { SessionExpiredNotice } from '../SessionExpiredNotice';
import { LeagueCard } from './LeagueCard';
import { LiveLeagueCard } from './LiveLeagueCard';

const SKELETON_CARD_COUNT = 3;

interface LeagueSectionProps {
  importError: ApiError | null;
  onRetry: () => void;
}

function SignInCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card className="gap-3 p-4">
      <View accessible className="flex-row items-center gap-3">
        <IconTile isRound icon="trophy" tone="accent" size={44} />
        <View className="flex-1">
          <Text variant="rowTitle">{t('leagues.guest.title')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('leagues.guest.message')}
          </Text>
        </View>
      </View>
      <Button
        variant="secondary"
        label={t('common.actions.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Card>
  );
}

function LeagueSkeletons(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible accessibilityLabel={t('common.loading')} className="gap-3">
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Skeleton key={index} className="h-24 rounded-card" />
      ))}
    </View>
  );
}

/** Why leagues are missing or out of date; nothing when they are current. */
function ImportStatus({
  importError,
  onRetry,
  isStale,
}: LeagueSectionProps & { isStale: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isGuest = useAppSelector(selectAccount) === null;
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const hasImported = useAppSelector(selectHasImportedLeagues);
  const hasLeagues = useAppSelector(selectLeagues).length > 0;
  const isReportedByBanner = hasImported && isStale;

  if (isGuest) return <SignInCard />;
  if (isSessionExpired) return <SessionExpiredNotice />;
  if (importError && !isReportedByBanner) {
    return (
      <Notice
        tone="warning"
        title={t('leagues.importFailed')}
        message={getErrorMessage(importError)}
        action={{ label: t('common.actions.retry'), onPress: onRetry }}
      />
    );
  }
  if (!hasImported) return <LeagueSkeletons />;
  return hasLeagues ? null : <Notice message={t('leagues.noLeagues')} />;
}

export function LeagueSection(props: LeagueSectionProps): ReactElement {
  const { t } = useTranslation();
  const { market, staleness } = useMarket();
  const leagues = useAppSelector(selectLeagues);
  const scope = useMemo(() => resolveScope(CHAMPIONSHIP_SELECTION, market), [market]);
  const showsLiveLabel = useAppSelector(selectIsLive) && !leagues.every(isLargeLeague);
  return (
    <>
      <SectionHeading
        title={t('leagues.sectionTitle')}
        trailing={showsLiveLabel && <LiveLabel />}
      />
      <ImportStatus {...props} isStale={staleness !== null} />
      {leagues.map((league) =>
        scope.isLive && !isLargeLeague(league) ? (
          <LiveLeagueCard key={league.leagueId} league={league} scope={scope} />
        ) : (
          <LeagueCard key={league.leagueId} league={league} omitsLiveRound={scope.isLive} />
        ),
      )}
    </>
  );
}
