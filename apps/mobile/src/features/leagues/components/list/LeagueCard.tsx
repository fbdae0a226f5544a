import { computePositionChange, subtractDecimals, type League } from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Icon,
  IconTile,
  PositionChange,
  RemoteImage,
  TeamShield,
  Text,
  TextSpan,
} from '@/shared/components';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { useFormatters } from '@/shared/i18n';
import { usePositionLabel } from '../../hooks/useStandingLabels';

const IMAGE_SIZE_DP = 44;

interface LeaderSummary {
  icon: ReactElement;
  title: string;
  differenceLabel: string;
  difference: string;
}

function useLeaderSummary({ userPoints, topRival }: League): LeaderSummary | null {
  const { t } = useTranslation();
  const { formatPoints } = useFormatters();
  if (userPoints === null || topRival === null) return null;
  const leadPoints = subtractDecimals(userPoints, topRival.points);
  const difference = formatPoints(Math.abs(leadPoints));
  if (leadPoints < 0) {
    const { name, shieldUrl } = topRival.team;
    const icon = <TeamShield url={shieldUrl} size={18} />;
    return {
      icon,
      title: t('leagues.card.leader', { name }),
      differenceLabel: t('leagues.card.gap'),
      difference,
    };
  }
  const icon = <Icon name="trophy" size={16} color="warning" />;
  const title = t(leadPoints === 0 ? 'leagues.card.userSharesLead' : 'leagues.card.userLeads');
  return { icon, title, differenceLabel: t('leagues.card.lead'), difference };
}

function LeaderRow({ icon, title, differenceLabel, difference }: LeaderSummary): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 border-t border-divider px-3 py-[7px]">
      {icon}
      <Text variant="caption" color="textSecondary" numberOfLines={1} className="flex-1">
        {title}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        className={hasLargeText ? 'w-full' : 'max-w-[50%] text-right'}
      >
        {differenceLabel}{' '}
        <TextSpan weight="bold" color="textPrimary">
          {difference}
        </TextSpan>
      </Text>
    </View>
  );
}

interface LeagueCardProps {
  league: League;
  /** A round is in progress, and the league's figures do not include it. */
  omitsLiveRound?: boolean;
}

export function LeagueCard({ league, omitsLiveRound = false }: LeagueCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatPosition } = useFormatters();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const standing = { position: league.userPosition, previousPosition: league.userPreviousPosition };
  const positionLabel = usePositionLabel(standing);
  const leader = useLeaderSummary(league);
  const captions = [
    t('common.teamCount', { count: league.teamCount }),
    ...(omitsLiveRound ? [t('leagues.card.beforeRound')] : []),
  ];
  const leaderLabel = leader && `${leader.title}, ${leader.differenceLabel} ${leader.difference}`;

  return (
    <Card
      accessibilityLabel={[league.name, ...captions, positionLabel, leaderLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('LeagueDetail', { leagueId: league.leagueId })}
    >
      <View className="flex-row items-center gap-2.5 px-3 py-2.5">
        <RemoteImage
          url={league.imageUrl}
          size={IMAGE_SIZE_DP}
          fallback={<IconTile isRound icon="trophy" tone="accent" size={IMAGE_SIZE_DP} />}
        />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <View className={hasLargeText ? 'w-full' : 'min-w-24 flex-1'}>
            <Text variant="rowTitle" numberOfLines={2}>
              {league.name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {captions.join(' · ')}
            </Text>
          </View>
          <View className="flex-row items-center gap-2">
            <PositionChange change={computePositionChange(standing)} />
            <Text variant="title">{formatPosition(league.userPosition)}</Text>
          </View>
        </View>
        <Icon name="chevron-forward" size={18} color="textTertiary" />
      </View>
      {leader && <LeaderRow {...leader} />}
    </Card>
  );
}
