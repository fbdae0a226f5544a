import {
  buildLineupBreakdown,
  compareLineups,
  type LineupEntry,
  type ScoringContext,
  type TeamRound,
} from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Notice,
  PlayerRow,
  RowGroup,
  SectionHeading,
  Text,
  TextSpan,
  useLineupEntryLabel,
} from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { usePlayerLink } from '../hooks/usePlayerLink';
import { DifferingRow } from './DifferingRow';
import { EntryPoints } from './EntryPoints';

function CommonPlayerRow({
  entry,
  teamRound,
}: {
  entry: LineupEntry;
  teamRound: TeamRound;
}): ReactElement {
  const accessibilityLabel = useLineupEntryLabel(entry, { isFinal: teamRound.isFinal });
  const openPlayer = usePlayerLink(entry, teamRound);
  return (
    <PlayerRow
      player={entry.player}
      isCaptain={entry.isCaptain}
      accessibilityLabel={accessibilityLabel}
      trailing={<EntryPoints entry={entry} />}
      onPress={openPlayer}
    />
  );
}

interface PlayerComparisonProps {
  own: TeamRound;
  opponent: TeamRound;
  context: ScoringContext;
}

export function PlayerComparison({ own, opponent, context }: PlayerComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { formatPoints } = useFormatters();
  const comparison = compareLineups(
    buildLineupBreakdown(own, context).starters,
    buildLineupBreakdown(opponent, context).starters,
  );
  const { common, differingPairs } = comparison;

  const differingTotals = (
    <Text variant="label" color="textTertiary">
      <TextSpan color="accentText">{formatPoints(comparison.ownDifferingPoints)}</TextSpan>
      {' × '}
      <TextSpan color="info">{formatPoints(comparison.opponentDifferingPoints)}</TextSpan>
    </Text>
  );

  return (
    <>
      {differingPairs.length === 0 ? (
        <Notice message={t('compare.identical')} />
      ) : (
        <>
          <SectionHeading
            title={t('compare.differing', { count: own.lineup.length - common.length })}
            trailing={differingTotals}
          />
          <RowGroup>
            {differingPairs.map((pair, pairIndex) => (
              <DifferingRow key={pairIndex} pair={pair} own={own} opponent={opponent} />
            ))}
          </RowGroup>
        </>
      )}
      {common.length > 0 && (
        <>
          <SectionHeading
            title={t('compare.common', { playerCount: common.length })}
            caption={t('compare.commonPoints', { points: formatPoints(comparison.commonPoints) })}
          />
          <RowGroup>
            {common.map((entry) => (
              <CommonPlayerRow key={entry.player.playerId} entry={entry} teamRound={own} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
