import { type Position, UNKNOWN_VALUE_TEXT } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Bench,
  EmptyPitchSlot,
  RowGroup,
  ScoredPitch,
  ScoredPitchPlayer,
  SectionHeading,
} from '@/shared/components';

import type { LineupViewProps } from './lineupViewProps';
import { SubstitutionRow } from './SubstitutionRow';

export function LineupPitch({ breakdown, isFinal, onPressPlayer }: LineupViewProps): ReactElement {
  const { t } = useTranslation();
  const { starters, reserves, substitutions } = breakdown;

  function renderReserve(position: Position): ReactElement {
    const entry = reserves.find(({ player }) => player.position === position);
    if (!entry) {
      const accessibilityLabel = t('teams.detail.noReserve', {
        position: t(`common.positions.${position}`),
      });
      return (
        <EmptyPitchSlot
          isCompact
          label={UNKNOWN_VALUE_TEXT}
          accessibilityLabel={accessibilityLabel}
        />
      );
    }
    return (
      <ScoredPitchPlayer
        isReserve
        entry={entry}
        onPress={() => onPressPlayer(entry.player.playerId)}
      />
    );
  }

  return (
    <>
      <ScoredPitch entries={starters} isFinal={isFinal} onPressPlayer={onPressPlayer} />
      {reserves.length > 0 && (
        <>
          <SectionHeading title={t('common.bench')} />
          <Bench renderSlot={renderReserve} />
        </>
      )}
      {substitutions.length > 0 && (
        <RowGroup>
          {substitutions.map((substitution) => (
            <SubstitutionRow
              key={substitution.reserveId}
              substitution={substitution}
              breakdown={breakdown}
              onPressPlayer={onPressPlayer}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
