import type { Team } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeamsByName } from '@/features/teams';
import { BottomSheet, CardList, TeamOptionRow } from '@/shared/components';
import { guestTeamMarked, selectOwnTeamId, useAppDispatch, useAppSelector } from '@/state';

interface OwnTeamSheetProps {
  teams: readonly Team[];
  onClose: () => void;
}

/** Lets a guest mark one of `teams` as their own, or remove the mark. */
export function OwnTeamSheet({ teams, onClose }: OwnTeamSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const ownTeamId = useAppSelector(selectOwnTeamId);
  const sortedTeams = useTeamsByName(teams);

  function toggleMark(teamId: number): void {
    dispatch(guestTeamMarked(teamId === ownTeamId ? null : teamId));
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      isScrollable={false}
      title={t('groups.ownTeam.title')}
      subtitle={t('groups.ownTeam.subtitle')}
      onClose={onClose}
    >
      <CardList
        data={sortedTeams}
        getKey={({ teamId }) => String(teamId)}
        renderRow={(team) => (
          <TeamOptionRow
            team={team}
            indicator="checkbox"
            isChecked={team.teamId === ownTeamId}
            onPress={() => toggleMark(team.teamId)}
          />
        )}
      />
    </BottomSheet>
  );
}
