import type { Team } from '@parciometro/domain';
import { useMemo } from 'react';

import { useLocale } from '@/shared/i18n';

/** `teams` in the alphabetical order of the user's language. */
export function useTeamsByName(teams: readonly Team[]): Team[] {
  const locale = useLocale();
  return useMemo(() => {
    const collator = new Intl.Collator(locale);
    return [...teams].sort((first, second) => collator.compare(first.name, second.name));
  }, [locale, teams]);
}
