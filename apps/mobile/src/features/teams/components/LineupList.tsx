import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup, SectionHeading } from '@/shared/components';

import { LineupEntryRow } from './LineupEntryRow';
import type { LineupViewProps } from './lineupViewProps';
import { SubstitutionRow } from './SubstitutionRow';

export function LineupList({
  breakdown,
  ...rowProps
}: LineupViewProps & { captainFactor: number }): ReactElement {
  const { t } = useTranslation();
  const { starters, reserves, substitutions } = breakdown;
  return (
    <>
      <RowGroup>
        {starters.map((entry) => {
          const { playerId } = entry.player;
          const substitution = substitutions.find(({ starterId }) => starterId === playerId);
          return (
            <View key={playerId}>
              <LineupEntryRow {...rowProps} entry={entry} />
              {substitution && (
                <SubstitutionRow
                  substitution={substitution}
                  breakdown={breakdown}
                  onPressPlayer={rowProps.onPressPlayer}
                />
              )}
            </View>
          );
        })}
      </RowGroup>
      {reserves.length > 0 && (
        <>
          <SectionHeading title={t('common.bench')} />
          <RowGroup>
            {reserves.map((entry) => (
              <LineupEntryRow key={entry.player.playerId} {...rowProps} entry={entry} isReserve />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
