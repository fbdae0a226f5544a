import type { LineupSlot } from '@parciometro/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StandingsShareParams } from '@/features/leagues';

export type TabParams = {
  Partials: undefined;
  Leagues: undefined;
  MyTeam: undefined;
  News: undefined;
  Settings: undefined;
};

/** An omitted `round` means the round in progress, else the last final round. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  TeamSearch: undefined;
  TeamDetail: { teamId: number; round?: number };
  TeamShare: { teamId: number; round?: number };
  Compare: { teamId: number; opponentId?: number; round?: number };
  Round: undefined;
  PlayerDetail: { playerId: number; teamId?: number; round?: number };
  LeagueDetail: { leagueId: string };
  GroupDetail: { groupId: string };
  StandingsShare: StandingsShareParams;
  KnockoutCreator: { knockoutId?: string };
  Bracket: { knockoutId: string };
  BracketShare: { knockoutId: string };
  LineupEditor: undefined;
  PlayerPicker: LineupSlot;
  SignIn: undefined;
  WebSignIn: undefined;
  Privacy: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends StackParams {}
  }
}
