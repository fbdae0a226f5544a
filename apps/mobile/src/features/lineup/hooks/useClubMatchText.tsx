import { UNKNOWN_VALUE_TEXT, type Match } from '@parciometro/domain';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClubsContext, TextSpan } from '@/shared/components';

interface ClubMatchText {
  /** "VAS × PAL", with the club of `clubId` in bold. */
  caption: ReactNode;
  spokenText: string;
}

/** An empty `matchesByClubId` means that the matches of the round are unknown. */
export function useClubMatchText(
  clubId: number,
  matchesByClubId: ReadonlyMap<number, Match>,
): ClubMatchText {
  const { t } = useTranslation();
  const clubsById = use(ClubsContext);
  const getName = (id: number): string => clubsById.get(id)?.name ?? UNKNOWN_VALUE_TEXT;
  const renderAbbreviation = (id: number): ReactElement => (
    <TextSpan {...(id === clubId && { weight: 'bold', color: 'textPrimary' })}>
      {clubsById.get(id)?.abbreviation ?? UNKNOWN_VALUE_TEXT}
    </TextSpan>
  );

  const club = getName(clubId);
  const match = matchesByClubId.get(clubId);
  if (!match) {
    const text = matchesByClubId.size === 0 ? club : t('lineup.picker.noMatch', { club });
    return { caption: text, spokenText: text };
  }
  const opponent = getName(match.homeClubId === clubId ? match.awayClubId : match.homeClubId);
  return {
    caption: (
      <>
        {renderAbbreviation(match.homeClubId)} × {renderAbbreviation(match.awayClubId)}
      </>
    ),
    spokenText: t('lineup.picker.matchLabel', { club, opponent }),
  };
}
