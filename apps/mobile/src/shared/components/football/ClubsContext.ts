import type { Club, Player } from '@parciometro/domain';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';

export type PlayerIdentity = Pick<Player, 'nickname' | 'clubId' | 'position' | 'photoUrl'>;

export const ClubsContext = createContext<ReadonlyMap<number, Club>>(new Map());

/** Undefined until the clubs have loaded. */
export function useClubAbbreviation(clubId: number): string | undefined {
  return use(ClubsContext).get(clubId)?.abbreviation;
}

/** The abbreviated position and club, such as "MEI · FLA". */
export function usePlayerCaption({ position, clubId }: PlayerIdentity): string {
  const { t } = useTranslation();
  const clubAbbreviation = useClubAbbreviation(clubId);
  return [t(`common.positionAbbreviations.${position}`), clubAbbreviation]
    .filter(Boolean)
    .join(' · ');
}
