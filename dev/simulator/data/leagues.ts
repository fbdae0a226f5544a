import { range } from 'es-toolkit';
import { TEST_LOGINS } from '../../testLogins';

export interface League {
  id: number;
  slug: string;
  name: string;
  teamIds: number[];
  /** The teams of the test logins that may list and read the league. */
  viewerTeamIds: number[];
  /** Null for a league that the game itself runs. */
  ownerTeamId: number | null;
  hasCaptainBonus: boolean;
  isKnockout: boolean;
}

const DEFAULTS = {
  viewerTeamIds: [TEST_LOGINS.password.teamId, TEST_LOGINS.captcha.teamId],
  ownerTeamId: TEST_LOGINS.password.teamId,
  hasCaptainBonus: true,
  isKnockout: false,
};

export const LEAGUES = {
  office: {
    ...DEFAULTS,
    id: 101,
    slug: 'liga-da-firma',
    name: 'Liga da Firma',
    teamIds: range(1, 11),
  },
  friends: {
    ...DEFAULTS,
    id: 102,
    slug: 'resenha-de-domingo',
    name: 'Resenha de Domingo',
    teamIds: range(1, 25),
  },
  noCaptain: {
    ...DEFAULTS,
    id: 103,
    slug: 'raiz-sem-capitao',
    name: 'Raiz sem Capitão',
    teamIds: [1, ...range(3, 10)],
    hasCaptainBonus: false,
  },
  national: {
    ...DEFAULTS,
    id: 104,
    slug: 'nacional',
    name: 'Liga Nacional',
    teamIds: range(1, 2001),
    viewerTeamIds: Object.values(TEST_LOGINS).map((login) => login.teamId),
    ownerTeamId: null,
  },
  knockout: {
    ...DEFAULTS,
    id: 105,
    slug: 'copa-da-firma',
    name: 'Copa da Firma',
    teamIds: range(1, 9),
    isKnockout: true,
  },
  family: {
    ...DEFAULTS,
    id: 106,
    slug: 'familia-carvalho',
    name: 'Família Carvalho',
    teamIds: [2, ...range(25, 30)],
    viewerTeamIds: [TEST_LOGINS.secondAccount.teamId],
    ownerTeamId: TEST_LOGINS.secondAccount.teamId,
  },
} satisfies Record<string, League>;
