import { multiplyDecimal } from '../decimal';
import type { GoalEvent, LineupSelection, Locale, Team } from '../model';
import { formatPoints } from '../text';
import { formatNameList } from './formatNameList';
import { GOAL_MESSAGES } from './goalMessages';

/** The Android notification channel of goal alerts. */
export const GOAL_CHANNEL_ID = 'goals';

// Both limits keep the push payload under the platforms' 4,096 bytes.
const MAX_NAMED_TEAM_COUNT = 5;
const MAX_ALERT_NAME_LENGTH = 40;

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

export type AlertTeam = Pick<Team, 'teamId' | 'name'> &
  Pick<LineupSelection, 'lineup' | 'captainId'>;

export interface GoalNotification {
  title: string;
  body: string;
  /** Equal for a goal and its annulment, so that the later alert replaces the earlier one. */
  collapseId: string;
  /** The team that a tap opens. */
  teamId: number;
}

interface GoalNotificationInput {
  event: GoalEvent;
  /** The followed teams with their lineups of `event.round`, most relevant first. */
  teams: readonly AlertTeam[];
  locale: Locale;
  captainFactor: number;
}

export function buildGoalCollapseId({ season, round, playerId, ordinal }: GoalEvent): string {
  return `goal-${season}-${round}-${playerId}-${ordinal}`;
}

function truncateName(name: string): string {
  if (name.length <= MAX_ALERT_NAME_LENGTH) return name;
  return `${name.slice(0, MAX_ALERT_NAME_LENGTH - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`;
}

function formatTeamNames(teams: readonly AlertTeam[], locale: Locale): string {
  const names = teams.slice(0, MAX_NAMED_TEAM_COUNT).map(({ name }) => truncateName(name));
  const remainingCount = teams.length - names.length;
  if (remainingCount > 0) names.push(GOAL_MESSAGES[locale].formatRemainingTeams(remainingCount));
  return formatNameList(names, locale);
}

function formatMatchState({ scoreline, minute }: GoalEvent): string {
  return [scoreline, minute === null ? null : `${minute}’`].filter(Boolean).join(' · ');
}

/** Empty when no team has the scorer in that role. */
function formatPointsLine(
  { event, locale, captainFactor }: GoalNotificationInput,
  scorerTeams: readonly AlertTeam[],
  role: 'captain' | 'starter',
): string {
  const isCaptain = role === 'captain';
  const teams = scorerTeams.filter(({ captainId }) => (captainId === event.playerId) === isCaptain);
  if (teams.length === 0) return '';
  const points = isCaptain ? multiplyDecimal(event.points, captainFactor) : event.points;
  const { formatCaptainPoints, formatTeamPoints } = GOAL_MESSAGES[locale];
  const formatLine = isCaptain ? formatCaptainPoints : formatTeamPoints;
  return formatLine(
    formatPoints(points, locale, { isSigned: true }),
    formatTeamNames(teams, locale),
  );
}

/** One alert for a goal or its annulment; null when no team has the scorer as a starter. */
export function buildGoalNotification(input: GoalNotificationInput): GoalNotification | null {
  const { event, locale } = input;
  const teams = input.teams.filter(({ lineup }) => lineup.includes(event.playerId));
  const [firstTeam] = teams;
  if (!firstTeam) return null;

  const { formatGoalTitle, formatAnnulledTitle } = GOAL_MESSAGES[locale];
  const formatTitle = event.type === 'goal' ? formatGoalTitle : formatAnnulledTitle;
  const lines = [
    formatPointsLine(input, teams, 'captain'),
    formatPointsLine(input, teams, 'starter'),
    formatMatchState(event),
  ];
  return {
    title: formatTitle(truncateName(event.playerName)),
    body: lines.filter(Boolean).join('\n'),
    collapseId: buildGoalCollapseId(event),
    teamId: firstTeam.teamId,
  };
}
