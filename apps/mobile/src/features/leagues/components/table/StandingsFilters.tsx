import {
  getScoredRound,
  isFinalRound,
  type MarketStatus,
  type StandingFilter,
} from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, DropdownChip, FilterChip } from '@/shared/components';
import { selectMarket, useAppSelector } from '@/state';
import type { StandingsView } from '../../hooks/useStandingsView';

interface RoundPickerProps {
  market: MarketStatus;
  selectedRound: number;
  onChange: (round: number) => void;
}

function RoundPicker({ market, selectedRound, onChange }: RoundPickerProps): ReactElement {
  const { t } = useTranslation();
  const lastRound = getScoredRound(market) ?? 0;
  const options = Array.from({ length: lastRound }, (_, index) => {
    const round = lastRound - index;
    return {
      value: round,
      label: t(isFinalRound(market, round) ? 'common.round' : 'leagues.roundStates.partial', {
        round,
      }),
    };
  });
  return (
    <DropdownChip
      isSelected
      label={t('common.round', { round: selectedRound })}
      accessibilityLabel={t('leagues.pickRound', { round: selectedRound })}
      options={options}
      value={selectedRound}
      onChange={onChange}
    />
  );
}

interface StandingsFiltersProps {
  filters: readonly StandingFilter[];
  view: StandingsView;
}

/** The first press on Round selects the round being scored, and the next opens the picker. */
export function StandingsFilters({
  filters,
  view: { scope, setSelection },
}: StandingsFiltersProps): ReactElement {
  const { t } = useTranslation();
  const market = useAppSelector(selectMarket);

  function renderChip(filter: StandingFilter): ReactElement {
    const isSelected = filter === scope.filter;
    if (filter === 'round' && isSelected && market && scope.round !== null) {
      return (
        <RoundPicker
          key={filter}
          market={market}
          selectedRound={scope.round}
          onChange={(round) => setSelection({ filter, round })}
        />
      );
    }
    return (
      <FilterChip
        key={filter}
        label={t(`leagues.filters.${filter}`)}
        isSelected={isSelected}
        hasCaret={filter === 'round'}
        onPress={() => setSelection({ filter, round: null })}
      />
    );
  }

  return <ChipRow>{filters.map(renderChip)}</ChipRow>;
}
