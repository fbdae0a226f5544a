import type { StandingFilter } from '@parciometro/domain';
import { useMemo, useState } from 'react';
import { selectMarket, useAppSelector } from '@/state';
import {
  CHAMPIONSHIP_SELECTION,
  resolveScope,
  type StandingsScope,
  type StandingsSelection,
} from '../services/standingsSelection';

export const STANDINGS_TABS = ['standings', 'rivals'] as const;
type StandingsTab = (typeof STANDINGS_TABS)[number];

export interface StandingsView {
  tab: StandingsTab;
  setTab: (tab: StandingsTab) => void;
  selection: StandingsSelection;
  setSelection: (selection: StandingsSelection) => void;
  /** The table that `tab` needs. */
  scope: StandingsScope;
}

export function useStandingsView(initialFilter: StandingFilter): StandingsView {
  const market = useAppSelector(selectMarket);
  const [tab, setTab] = useState<StandingsTab>('standings');
  const [selection, setSelection] = useState<StandingsSelection>({
    filter: initialFilter,
    round: null,
  });
  const scope = useMemo(() => {
    const selectedScope = resolveScope(selection, market);
    // The rivals tab is about the round in progress, which a patrimony or past round table omits.
    return tab === 'rivals' && !selectedScope.isLive
      ? resolveScope(CHAMPIONSHIP_SELECTION, market)
      : selectedScope;
  }, [market, selection, tab]);
  return { tab, setTab, selection, setSelection, scope };
}
