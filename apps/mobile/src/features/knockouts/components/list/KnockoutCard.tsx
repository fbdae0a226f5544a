import type { KnockoutLeague, KnockoutMatch } from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccessibleGroup, Icon, IconTile, LiveLabel, Text } from '@/shared/components';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { useBracket } from '../../hooks/useBracket';
import { useLiveScores } from '../../hooks/useLiveScores';
import { useMatchText } from '../../hooks/useMatchText';
import { useMatchView, type MatchView } from '../../hooks/useMatchView';
import { findOwnMatch, getStageNameKey, type Bracket } from '../../services/bracket';
import { ChampionSummary, MatchSummary } from './cardSummaries';

/** The user's match in the current stage, else the first match of that stage. */
function getFeaturedMatch(bracket: Bracket): KnockoutMatch {
  const { knockout, matchesByStage, currentStage } = bracket;
  const ownMatch = findOwnMatch(bracket);
  const match = ownMatch?.stage === currentStage ? ownMatch : matchesByStage[currentStage]?.[0];
  if (!match) throw new Error(`knockout ${knockout.id} has no match in stage ${currentStage}`);
  return match;
}

function describeProgress(bracket: Bracket, t: TFunction): string {
  const { status, startRound } = bracket.knockout;
  if (status === 'pending') return t('knockouts.startsIn', { round: startRound });
  return t(
    status === 'finished' ? 'knockouts.finished' : getStageNameKey(bracket, bracket.currentStage),
  );
}

function SummaryCard({ bracket, view }: { bracket: Bracket; view?: MatchView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { describeMatch } = useMatchText();
  const { knockout, champion } = bracket;
  const caption = `${describeProgress(bracket, t)} · ${t('common.teamCount', { count: knockout.size })}`;
  const sentences = [
    `${knockout.name}, ${caption}`,
    view && describeMatch(view),
    champion && t('knockouts.championLabel', { name: champion.name }),
  ];

  return (
    <AccessibleGroup
      accessibilityLabel={sentences.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('Bracket', { knockoutId: knockout.id })}
      className={`overflow-hidden rounded-card border bg-surface ${view?.isLive ? 'border-accentBorder' : 'border-divider'}`}
    >
      <View className="flex-row items-center gap-3 p-3">
        {!hasLargeText && (
          <IconTile
            isRound
            icon="git-network-outline"
            size={44}
            tone={knockout.status === 'pending' ? 'info' : 'accent'}
          />
        )}
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={2}>
            {knockout.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </View>
        {view?.isLive && <LiveLabel />}
        <Icon name="chevron-forward" size={18} color="textTertiary" />
      </View>
      {view && <MatchSummary view={view} />}
      {champion && <ChampionSummary champion={champion} season={knockout.season} />}
    </AccessibleGroup>
  );
}

/** A component of its own, so that only running knockouts render again on a score change. */
function RunningCard({ bracket }: { bracket: Bracket }): ReactElement {
  const match = getFeaturedMatch(bracket);
  const liveScores = useLiveScores(bracket, [match]);
  const view = useMatchView({ bracket, match, liveScores });
  return <SummaryCard bracket={bracket} view={view} />;
}

export function KnockoutCard({ knockout }: { knockout: KnockoutLeague }): ReactElement {
  const bracket = useBracket(knockout);
  return knockout.status === 'running' ? (
    <RunningCard bracket={bracket} />
  ) : (
    <SummaryCard bracket={bracket} />
  );
}
