import type { Team } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, InlineError, RowGroup, SwitchRow } from '@/shared/components';
import {
  guestTeamMarked,
  selectAccount,
  selectOwnTeamId,
  useAppDispatch,
  useAppSelector,
} from '@/state';

import { useFollowTeam, useUnfollowTeam } from '../hooks/useTeamFollowing';

export function FollowButton({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const { followTeam, limitMessage } = useFollowTeam();
  return (
    <>
      {limitMessage !== null && <InlineError message={limitMessage} />}
      <Button icon="add" label={t('teams.following.add')} onPress={() => followTeam(team)} />
    </>
  );
}

export function FollowedTeamOptions({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isGuest = useAppSelector(selectAccount) === null;
  const isOwnTeam = useAppSelector(selectOwnTeamId) === team.teamId;
  const unfollowTeam = useUnfollowTeam();
  return (
    <>
      {isGuest && (
        <RowGroup>
          <SwitchRow
            icon="person-outline"
            title={t('teams.detail.ownTeam')}
            caption={t('teams.detail.ownTeamCaption')}
            isOn={isOwnTeam}
            onChange={(isOn) => dispatch(guestTeamMarked(isOn ? team.teamId : null))}
          />
        </RowGroup>
      )}
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('teams.following.remove')}
        onPress={() => unfollowTeam(team)}
      />
    </>
  );
}
