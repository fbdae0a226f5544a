import {
  buildGoalCollapseId,
  buildGoalNotification,
  type GoalEvent,
  type GoalNotification,
} from '@parciometro/domain';
import { resolveLocale } from '@/shared/i18n';
import { loadTeamRounds, selectMarket, selectSettings, type AppThunk } from '@/state';
import { selectAlertTeamIds } from './alertTeams';

function loadNotification(event: GoalEvent): AppThunk<Promise<GoalNotification | null>> {
  return async (dispatch, getState) => {
    const market = selectMarket(getState());
    const { goalAlerts, language } = selectSettings(getState());
    if (!goalAlerts || market?.season !== event.season) return null;
    const teamIds = selectAlertTeamIds(getState());
    const teamRounds = await dispatch(loadTeamRounds({ teamIds, round: event.round }));
    return buildGoalNotification({
      event,
      teams: teamRounds.map((teamRound) => ({ ...teamRound, name: teamRound.team.name })),
      locale: resolveLocale(language),
      captainFactor: market.captainFactor,
    });
  };
}

/**
 * The stream, the poll and a push can each bring an event, in any order. The presenter displays it
 * once, and never after a later event of the same goal.
 */
export function createGoalPresenter(): (event: GoalEvent) => AppThunk<Promise<void>> {
  const latestEventIds = new Map<string, number>();

  return (event) =>
    async (dispatch, _, { pushGateway }) => {
      const id = buildGoalCollapseId(event);
      if (event.eventId <= (latestEventIds.get(id) ?? -Infinity)) return;
      latestEventIds.set(id, event.eventId);

      const notification = await dispatch(loadNotification(event));
      if (!notification || latestEventIds.get(id) !== event.eventId) return;
      const { title, body, teamId } = notification;
      await pushGateway.display({ id, title, body, target: { kind: 'goal', teamId } });
    };
}
