import {
  buildKnockout,
  buildMarketStatus,
  buildRoundResults,
  buildTeam,
} from '@parciometro/builders';
import { describe, expect, test } from 'vitest';
import { resolveBracket } from '../knockout';
import { findImportLimitError, planImport } from './planImport';

const buildUuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const buildContent = (overrides = {}) => ({
  followedTeams: [],
  groups: [],
  knockouts: [],
  ...overrides,
});
const buildGroup = (overrides = {}) => ({
  id: buildUuid(1),
  name: 'Office',
  teamIds: [],
  leagueId: null,
  ...overrides,
});
const buildTeams = (count, firstId = 1) =>
  Array.from({ length: count }, (_, index) => buildTeam({ teamId: firstId + index }));

describe('planImport', () => {
  test('adds each team that is not followed once', () => {
    const imported = buildContent({ followedTeams: [...buildTeams(2), ...buildTeams(2)] });

    const plan = planImport(buildContent({ followedTeams: buildTeams(1) }), imported);

    expect(plan.newTeams.map(({ teamId }) => teamId)).toEqual([2]);
  });

  test('adds members to an existing group and keeps its name and members', () => {
    const existing = buildContent({
      followedTeams: buildTeams(2),
      groups: [buildGroup({ teamIds: [1, 2] })],
    });
    const imported = buildContent({
      followedTeams: buildTeams(2, 2),
      groups: [buildGroup({ name: 'Work', teamIds: [3, 2] })],
    });

    expect(planImport(existing, imported).changedGroups).toEqual([
      buildGroup({ name: 'Office', teamIds: [1, 2, 3] }),
    ]);
  });

  test('merges the groups of one league although their ids differ', () => {
    const existing = buildContent({ groups: [buildGroup({ leagueId: 'office' })] });
    const imported = buildContent({
      followedTeams: buildTeams(1),
      groups: [buildGroup({ id: buildUuid(2), leagueId: 'office', teamIds: [1] })],
    });

    expect(planImport(existing, imported).changedGroups).toMatchObject([
      { id: buildUuid(1), teamIds: [1] },
    ]);
  });

  test('omits a group member that neither side follows', () => {
    const imported = buildContent({
      followedTeams: buildTeams(1),
      groups: [buildGroup({ teamIds: [1, 9] })],
    });

    expect(planImport(buildContent(), imported).changedGroups[0].teamIds).toEqual([1]);
  });

  test('separates a new knockout from one that would replace an existing one', () => {
    const existing = buildContent({ knockouts: [buildKnockout({ name: 'Old' })] });
    const imported = buildContent({
      knockouts: [
        buildKnockout({ name: 'Edited' }),
        buildKnockout({ id: buildUuid(2), name: 'New' }),
      ],
    });

    expect(planImport(existing, imported)).toMatchObject({
      newKnockouts: [{ name: 'New' }],
      conflicts: [{ existing: { name: 'Old' }, imported: { name: 'Edited' } }],
    });
  });

  test('finds no conflict in a knockout that differs only in isConfirmed', () => {
    const [existing, imported] = [null, '2026-08-25T12:00:00.000Z'].map((expiresAt) => {
      const results = buildRoundResults(24, { 1: 60, 4: 50 }, { expiresAt });
      return buildContent({
        knockouts: [resolveBracket(buildKnockout(), buildMarketStatus(), results)],
      });
    });

    expect(planImport(existing, imported).conflicts).toEqual([]);
  });

  test('plans nothing for content that already exists', () => {
    const content = buildContent({
      followedTeams: buildTeams(2),
      groups: [buildGroup({ teamIds: [1] })],
      knockouts: [buildKnockout()],
    });

    expect(planImport(content, content)).toEqual({
      newTeams: [],
      changedGroups: [],
      newKnockouts: [],
      conflicts: [],
    });
  });
});

describe('findImportLimitError', () => {
  function findLimitError(existing, imported) {
    return findImportLimitError(
      buildContent(existing),
      planImport(buildContent(existing), buildContent(imported)),
    );
  }

  test('accepts an import that ends with exactly 200 followed teams', () => {
    expect(
      findLimitError({ followedTeams: buildTeams(195) }, { followedTeams: buildTeams(10, 191) }),
    ).toBeNull();
  });

  test('reports how many teams fit when the import exceeds 200', () => {
    expect(
      findLimitError({ followedTeams: buildTeams(195) }, { followedTeams: buildTeams(6, 196) }),
    ).toEqual({
      code: 'tooManyTeams',
      newCount: 6,
      availableCount: 5,
      maxCount: 200,
    });
  });

  test('reports how many knockouts fit when the import exceeds 20', () => {
    const knockouts = Array.from({ length: 21 }, (_, index) =>
      buildKnockout({ id: buildUuid(index) }),
    );

    expect(findLimitError({ knockouts: knockouts.slice(2) }, { knockouts })).toEqual({
      code: 'tooManyKnockouts',
      newCount: 2,
      availableCount: 1,
      maxCount: 20,
    });
  });
});
