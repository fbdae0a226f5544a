import { isRoundInProgress, type MarketStatus, type Match } from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LiveCard, Pill, Text } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { selectIsLive, selectSnapshot, useAppSelector } from '@/state';

import { DeadlineCountdown, NextUpdateCountdown } from './countdowns';
import { MarketLabel } from './MarketLabel';
import { MatchProgress } from './MatchProgress';

interface RoundHeaderProps {
  market: MarketStatus;
  isStale: boolean;
}

interface HeaderCardProps extends RoundHeaderProps {
  isLive?: boolean;
  /** Spoken after the round and the market status. Unlike a countdown, they do not tick. */
  spokenDetails?: string[];
  caption?: ReactNode;
  pill?: ReactNode;
  children?: ReactNode;
}

function HeaderCard({
  market,
  isStale,
  isLive = false,
  spokenDetails = [],
  caption,
  pill,
  children,
}: HeaderCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('common.round', { round: market.round });
  return (
    <LiveCard
      isLive={isLive}
      accessibilityLabel={[
        title,
        t(`common.marketStatuses.${market.status}`),
        ...spokenDetails,
      ].join(', ')}
      onPress={() => navigation.navigate('Round')}
      className="gap-1.5 py-3"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <MarketLabel market={market} isStale={isStale} isLive={isLive} />
        {caption}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="title">{title}</Text>
        {pill ?? <Pill label={t('partials.header.seeMatches')} trailingIcon="chevron-forward" />}
      </View>
      {children}
    </LiveCard>
  );
}

function OpenMarketHeader(props: RoundHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatInlineDayAndTime } = useFormatters();
  const { closesAt } = props.market;
  const deadline = t('partials.header.closesAt', { time: formatInlineDayAndTime(closesAt) });
  return (
    <HeaderCard
      {...props}
      spokenDetails={[deadline]}
      caption={
        <Text variant="caption" color="textSecondary">
          {deadline}
        </Text>
      }
      pill={<DeadlineCountdown closesAt={closesAt} />}
    />
  );
}

function RoundInProgressHeader(props: RoundHeaderProps): ReactElement {
  const { t } = useTranslation();
  const allMatches = useAppSelector((state) => selectSnapshot(state)?.matches);
  const matches = allMatches?.filter(({ isValid }) => isValid) ?? [];
  const countMatches = (status: Match['status']): number =>
    matches.filter((match) => match.status === status).length;
  const isLive = useAppSelector(selectIsLive);
  const inPlayText = t('partials.header.inPlay', { count: countMatches('inPlay') });
  const progressText = t('partials.header.finished', {
    finishedCount: countMatches('finished'),
    matchCount: matches.length,
  });
  return (
    <HeaderCard
      {...props}
      isLive={isLive}
      spokenDetails={isLive ? [inPlayText, progressText] : [progressText]}
      caption={<NextUpdateCountdown matches={props.isStale ? [] : matches} />}
      pill={
        isLive ? <Pill tone="accent" label={inPlayText} trailingIcon="chevron-forward" /> : null
      }
    >
      {matches.length > 0 && <MatchProgress matches={matches} caption={progressText} />}
    </HeaderCard>
  );
}

export function RoundHeader(props: RoundHeaderProps): ReactElement {
  if (props.market.status === 'open') {
    return <OpenMarketHeader {...props} />;
  }
  return isRoundInProgress(props.market) ? (
    <RoundInProgressHeader {...props} />
  ) : (
    <HeaderCard {...props} />
  );
}
