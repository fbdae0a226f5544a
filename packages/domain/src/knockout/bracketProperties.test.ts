import {
  buildKnockout,
  buildMarketAfterRound,
  buildTeam,
  buildTeamRound,
} from '@parciometro/builders';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { KNOCKOUT_SIZES } from '../model';
import { isBracketConsistent } from './bracketConsistency';
import { getChampionId, getMatchOutcome } from './matchOutcome';
import { listPairedTeamIds, listUnconfirmedMatches, resolveBracket } from './resolveBracket';

const ROUNDS = [1, 2, 3, 4, 5, 6];
const LATER_ROUND = 10;

const knockoutArbitrary = fc.constantFrom(...KNOCKOUT_SIZES).chain((size) =>
  fc
    .uniqueArray(fc.integer({ min: 1, max: 9_999 }), { minLength: size, maxLength: size })
    .map((teamIds) =>
      buildKnockout({
        size,
        startRound: 1,
        teams: teamIds.map((teamId) => buildTeam({ teamId })),
      }),
    ),
);

// Few distinct values, so that ties on points and on value are frequent.
const getResultArbitrary = fc.func(
  fc.record({
    finalPoints: fc.constantFrom(null, -1.5, 0, 50, 50.01),
    value: fc.constantFrom(100, 110),
  }),
);

/** Resolves as the phone does. The last final round is served uncorrected, with other results. */
function resolveAfterRound(storedKnockout, lastFinalRound, getResult) {
  const market = buildMarketAfterRound(lastFinalRound);
  return ROUNDS.reduce((knockout, round) => {
    const expiresAt = round === lastFinalRound ? market.closesAt : null;
    const matches = listUnconfirmedMatches(knockout, market).filter(
      (match) => match.round === round,
    );
    const teamRounds = listPairedTeamIds(matches).map((teamId) =>
      buildTeamRound({
        teamId,
        round,
        isFinal: true,
        expiresAt,
        ...getResult(teamId, round, expiresAt),
      }),
    );
    return resolveBracket(knockout, market, teamRounds);
  }, storedKnockout);
}

test('each team appears exactly once in the first stage', () => {
  fc.assert(
    fc.property(knockoutArbitrary, ({ matches, teamIds }) => {
      expect(listPairedTeamIds(matches).toSorted()).toEqual(teamIds.toSorted());
    }),
  );
});

test('one team is champion, and every other team loses exactly once', () => {
  fc.assert(
    fc.property(knockoutArbitrary, getResultArbitrary, (knockout, getResult) => {
      const finished = resolveAfterRound(knockout, LATER_ROUND, getResult);
      const loserIds = finished.matches.map(
        (match) => getMatchOutcome(match, finished.seeding).loser.teamId,
      );

      expect([getChampionId(finished), ...loserIds].toSorted()).toEqual(
        knockout.teamIds.toSorted(),
      );
    }),
  );
});

test('the result does not depend on when the app was opened, even with corrections', () => {
  fc.assert(
    fc.property(
      knockoutArbitrary,
      getResultArbitrary,
      fc.subarray(ROUNDS),
      (knockout, getResult, launchRounds) => {
        const incremental = [...launchRounds, LATER_ROUND].reduce(
          (stored, round) => resolveAfterRound(stored, round, getResult),
          knockout,
        );

        expect(incremental).toEqual(resolveAfterRound(knockout, LATER_ROUND, getResult));
      },
    ),
  );
});

test('a bracket is consistent after any round', () => {
  fc.assert(
    fc.property(
      knockoutArbitrary,
      getResultArbitrary,
      fc.constantFrom(...ROUNDS),
      (knockout, getResult, round) => {
        expect(isBracketConsistent(resolveAfterRound(knockout, round, getResult))).toBe(true);
      },
    ),
  );
});
