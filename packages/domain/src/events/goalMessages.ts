import type { Locale } from '../model';

interface GoalMessages {
  formatGoalTitle: (playerName: string) => string;
  formatAnnulledTitle: (playerName: string) => string;
  formatTeamPoints: (points: string, teamNames: string) => string;
  formatCaptainPoints: (points: string, teamNames: string) => string;
  formatRemainingTeams: (teamCount: number) => string;
}

// The server formats goal alerts too, so these texts are not in the phone's translation files.
export const GOAL_MESSAGES: Record<Locale, GoalMessages> = {
  en: {
    formatGoalTitle: (playerName) => `Goal by ${playerName}!`,
    formatAnnulledTitle: (playerName) => `Goal by ${playerName} annulled`,
    formatTeamPoints: (points, teamNames) => `${points} for ${teamNames}`,
    formatCaptainPoints: (points, teamNames) => `${points} as captain for ${teamNames}`,
    formatRemainingTeams: (teamCount) => `${teamCount} more`,
  },
  'pt-BR': {
    formatGoalTitle: (playerName) => `Gol de ${playerName}!`,
    formatAnnulledTitle: (playerName) => `Gol de ${playerName} anulado`,
    formatTeamPoints: (points, teamNames) => `${points} para ${teamNames}`,
    formatCaptainPoints: (points, teamNames) => `${points} como capitão para ${teamNames}`,
    formatRemainingTeams: (teamCount) => `mais ${teamCount}`,
  },
};
