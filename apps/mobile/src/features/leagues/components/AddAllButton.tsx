import { MAX_FOLLOWED_TEAM_COUNT, type League } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useToast } from '@/shared/components';
import { playHaptic } from '@/shared/utils/haptics';
import { selectFollowedTeams, useAppDispatch, useAppSelector } from '@/state';
import { followLeague } from '../services/followLeague';
import { isLargeLeague } from '../services/mergeStandingsPages';
import type { StandingsTable } from '../services/standingsTable';

interface AddAllButtonProps {
  league: League;
  table: StandingsTable | null;
}

export function AddAllButton({ league, table }: AddAllButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const followedCount = useAppSelector((state) => selectFollowedTeams(state).length);
  const exceedsLimit = isLargeLeague(table ?? league);
  const hasEveryTeam = table !== null && table.rows.length === table.teamCount;

  function addTeams(): void {
    const teams = table?.rows.map(({ team }) => team) ?? [];
    const result = exceedsLimit ? null : dispatch(followLeague(league, teams));
    if (result?.isWithinLimit) {
      playHaptic('impact');
      showToast({ message: t('leagues.addAll.added', { count: result.newTeamCount }) });
      return;
    }
    const limit = MAX_FOLLOWED_TEAM_COUNT;
    playHaptic('error');
    showToast({
      tone: 'negative',
      message: t('leagues.addAll.overLimit', { limit, count: limit - followedCount }),
    });
  }

  return (
    <Button
      icon="add"
      label={t('leagues.addAll.label')}
      isDisabled={!exceedsLimit && !hasEveryTeam}
      onPress={addTeams}
    />
  );
}
