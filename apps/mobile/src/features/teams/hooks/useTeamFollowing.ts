import { MAX_FOLLOWED_TEAM_COUNT, type Team } from '@parciometro/domain';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/shared/components';
import { playHaptic } from '@/shared/utils/haptics';
import {
  followTeams,
  selectFollowedTeams,
  teamsFollowed,
  teamsUnfollowed,
  useAppDispatch,
  useAppStore,
} from '@/state';

interface TeamFollowing {
  /** Returns whether `team` is followed after the call. */
  followTeam: (team: Team) => boolean;
  /** Set after a call that the limit of followed teams refused. */
  limitMessage: string | null;
}

export function useFollowTeam(): TeamFollowing {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isRefused, setIsRefused] = useState(false);

  function followTeam(team: Team): boolean {
    const { isWithinLimit, newTeamCount } = dispatch(followTeams([team], 'search'));
    setIsRefused(!isWithinLimit);
    playHaptic(isWithinLimit ? 'impact' : 'error');
    if (isWithinLimit) {
      showToast({
        message: t(newTeamCount > 0 ? 'teams.following.added' : 'teams.following.alreadyAdded', {
          name: team.name,
        }),
      });
    }
    return isWithinLimit;
  }

  return {
    followTeam,
    limitMessage: isRefused ? t('teams.following.limit', { limit: MAX_FOLLOWED_TEAM_COUNT }) : null,
  };
}

/** Returns a stable function that unfollows a team and offers to undo it. */
export function useUnfollowTeam(): (team: Team) => void {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  return useCallback(
    ({ teamId, name }) => {
      const team = selectFollowedTeams(store.getState()).find(
        (followed) => followed.teamId === teamId,
      );
      if (!team) return;
      store.dispatch(teamsUnfollowed([teamId]));
      showToast({
        message: t('teams.following.removed', { name }),
        action: {
          label: t('common.actions.undo'),
          onPress: () => store.dispatch(teamsFollowed([team])),
        },
      });
    },
    [showToast, store, t],
  );
}
