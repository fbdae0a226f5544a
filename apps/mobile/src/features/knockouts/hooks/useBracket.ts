import type { KnockoutLeague } from '@parciometro/domain';
import { useMemo } from 'react';
import { selectMarket, selectOwnTeamId, useAppSelector } from '@/state';
import { buildBracket, type Bracket } from '../services/bracket';

export function useBracket(knockout: KnockoutLeague): Bracket {
  const market = useAppSelector(selectMarket);
  const ownTeamId = useAppSelector(selectOwnTeamId);
  return useMemo(() => buildBracket(knockout, market, ownTeamId), [knockout, market, ownTeamId]);
}
