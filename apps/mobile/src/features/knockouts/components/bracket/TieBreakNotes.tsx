import { getMatchOutcome, type KnockoutMatch } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { Notice } from '@/shared/components';
import { useMatchText } from '../../hooks/useMatchText';
import type { Bracket } from '../../services/bracket';

interface TieBreakNotesProps {
  bracket: Bracket;
  matches: readonly KnockoutMatch[];
}

export function TieBreakNotes({ bracket, matches }: TieBreakNotesProps): ReactElement[] {
  const { describeOutcome } = useMatchText();
  return matches.flatMap((match) => {
    const outcome = getMatchOutcome(match, bracket.knockout.seeding);
    const winner = bracket.teamsById.get(match.winnerId);
    if (!outcome || !winner || outcome.decidedBy === 'finalPoints') return [];
    return (
      <Notice
        key={`${match.stage}-${match.slot}`}
        message={describeOutcome(outcome, winner.name)}
      />
    );
  });
}
