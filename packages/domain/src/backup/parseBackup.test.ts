import {
  buildFollowedTeam,
  buildKnockout,
  buildMarketStatus,
  buildRoundResults,
  buildTeam,
} from '@parciometro/builders';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { resolveBracket } from '../knockout';
import { createBackup } from './backupFormat';
import { parseBackup } from './parseBackup';

const EXPORTED_AT = '2026-08-23T20:22:00.000Z';
const GROUP = {
  id: '00000000-0000-4000-8000-00000000000a',
  name: 'Família',
  teamIds: [1],
  leagueId: null,
};

function buildBackup(content = {}) {
  return createBackup({ followedTeams: [], groups: [], knockouts: [], ...content }, EXPORTED_AT);
}

const parseText = (text) => parseBackup(Buffer.from(text));
const parseWithFields = (fields) => parseText(JSON.stringify({ ...buildBackup(), ...fields }));

test('reads back the teams, groups and knockouts of an export', () => {
  const content = {
    followedTeams: [buildTeam({ name: 'Galácticos ⚽' })],
    groups: [GROUP],
    knockouts: [buildKnockout()],
  };

  expect(parseWithFields(buildBackup(content))).toEqual({
    value: { ...content, exportedAt: EXPORTED_AT },
  });
});

test('exports a followed team without its source and date', () => {
  const backup = buildBackup({ followedTeams: [buildFollowedTeam({ source: 'login' })] });

  expect(backup.followedTeams).toEqual([
    { teamId: 1, name: 'Team 1', ownerNickname: 'Owner 1', shieldUrl: null },
  ]);
});

test('imports results as unconfirmed', () => {
  const knockout = resolveBracket(
    buildKnockout(),
    buildMarketStatus(),
    buildRoundResults(24, { 1: 60, 4: 50 }),
  );

  const { value } = parseWithFields({ knockouts: [knockout] });

  expect(value.knockouts[0].matches[0]).toMatchObject({ winnerId: 1, isConfirmed: false });
});

test('accepts a byte order mark, indentation and CRLF line ends', () => {
  const text = `\uFEFF${JSON.stringify(buildBackup({ groups: [GROUP] }), null, 2).replaceAll('\n', '\r\n')}\r\n`;

  expect(parseText(text).value.groups).toEqual([GROUP]);
});

test.each(['2026-08-23T17:22:00-03:00', '2026-08-23 20:22:00Z'])(
  'converts the time %s to UTC',
  (exportedAt) => {
    expect(parseWithFields({ exportedAt }).value.exportedAt).toBe('2026-08-23T20:22:00.000Z');
  },
);

test('reduces a team name with control characters to one line', () => {
  const { value } = parseWithFields({ followedTeams: [buildTeam({ name: 'Chama\to\r\nVAR\0' })] });

  expect(value.followedTeams[0].name).toBe('Chama o VAR');
});

test('accepts a file of exactly 1 MB', () => {
  expect(parseText(JSON.stringify(buildBackup()).padEnd(1_000_000)).error).toBeUndefined();
});

test.each([
  ['a file over 1 MB', JSON.stringify(buildBackup()).padEnd(1_000_001), 'tooLarge'],
  ['an empty file', '', 'notJson'],
  ['a truncated file', JSON.stringify(buildBackup()).slice(0, -5), 'notJson'],
  ['the JSON of another app', '{"version":1}', 'notBackup'],
  ['JSON that is not an object', 'null', 'notBackup'],
])('rejects %s', (_, text, code) => {
  expect(parseText(text)).toEqual({ error: { code } });
});

test('rejects ISO-8859-1 instead of corrupting its accents', () => {
  const bytes = Buffer.from(JSON.stringify(buildBackup({ groups: [GROUP] })), 'latin1');

  expect(parseBackup(bytes)).toEqual({ error: { code: 'notUtf8' } });
});

test('reports a newer version before it validates the fields', () => {
  expect(parseWithFields({ version: 2, groups: {} })).toEqual({
    error: { code: 'newerVersion', version: 2 },
  });
});

test('names the path of an invalid field', () => {
  const { error } = parseWithFields({ followedTeams: [buildTeam(), buildTeam({ teamId: -2 })] });

  expect(error).toEqual({ code: 'invalidField', path: 'followedTeams.1.teamId' });
});

test('drops a shieldUrl that is not http or https', () => {
  const { value } = parseWithFields({
    followedTeams: [buildTeam({ shieldUrl: 'file:///shield.png' })],
  });

  expect(value.followedTeams[0].shieldUrl).toBeNull();
});

test('rejects two knockouts with one id', () => {
  const { error } = parseWithFields({
    knockouts: [buildKnockout({ name: 'Cup' }), buildKnockout()],
  });

  expect(error).toEqual({ code: 'duplicateId', name: 'Cup' });
});

test('names a knockout whose bracket is inconsistent', () => {
  const { error } = parseWithFields({
    knockouts: [{ ...buildKnockout({ name: 'Cup' }), seeding: [2, 1, 3, 4] }],
  });

  expect(error).toEqual({ code: 'inconsistentBracket', name: 'Cup' });
});

test('never throws on a backup with one changed byte', () => {
  const bytes = Buffer.from(
    JSON.stringify(buildBackup({ groups: [GROUP], knockouts: [buildKnockout()] })),
  );
  const byteArbitrary = fc.oneof(fc.nat(255), fc.integer({ min: 0x30, max: 0x39 }));

  fc.assert(
    fc.property(fc.nat(bytes.length - 1), byteArbitrary, (index, byte) => {
      expect(() => parseBackup(bytes.with(index, byte))).not.toThrow();
    }),
    { numRuns: 2_000 },
  );
});
