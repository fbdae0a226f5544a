import {
  MAX_FOLLOWED_TEAM_COUNT,
  MAX_KNOCKOUT_COUNT,
  type Group,
  type KnockoutLeague,
  type Team,
} from '../model';
import { backupKnockoutSchema, type BackupContent } from './backupFormat';

/** What an import would add. It has no removals. */
export interface ImportPlan {
  newTeams: Team[];
  /** New groups, and existing ones with the members that they gain. */
  changedGroups: Group[];
  newKnockouts: KnockoutLeague[];
  /** Each differs from the existing knockout with its id, and replaces it only if the user agrees. */
  conflicts: { existing: KnockoutLeague; imported: KnockoutLeague }[];
}

export interface ImportLimitError {
  code: 'tooManyTeams' | 'tooManyKnockouts';
  newCount: number;
  availableCount: number;
  maxCount: number;
}

/** The `candidates` that are not among `existingTeams`, each once. */
export function findNewTeams<Candidate extends Team>(
  candidates: readonly Candidate[],
  existingTeams: readonly Team[],
): Candidate[] {
  const candidatesById = new Map(candidates.map((team) => [team.teamId, team]));
  for (const { teamId } of existingTeams) candidatesById.delete(teamId);
  return [...candidatesById.values()];
}

/** "Add all" gives one league's group a different id on each phone. */
function findExistingGroup({ id, leagueId }: Group, groups: readonly Group[]): Group | undefined {
  return groups.find(
    (group) => group.id === id || (leagueId !== null && group.leagueId === leagueId),
  );
}

function findChangedGroups(existing: BackupContent, imported: BackupContent): Group[] {
  const followedTeamIds = new Set(
    [...existing.followedTeams, ...imported.followedTeams].map(({ teamId }) => teamId),
  );
  return imported.groups.flatMap((importedGroup) => {
    const existingGroup = findExistingGroup(importedGroup, existing.groups);
    const importedIds = importedGroup.teamIds.filter((teamId) => followedTeamIds.has(teamId));
    const teamIds = [...new Set([...(existingGroup?.teamIds ?? []), ...importedIds])];
    if (teamIds.length === existingGroup?.teamIds.length) return [];
    return { ...(existingGroup ?? importedGroup), teamIds };
  });
}

/** Parsing puts the keys in one order, and drops the fields that a backup does not hold. */
function serializeKnockout(knockout: KnockoutLeague): string {
  return JSON.stringify(backupKnockoutSchema.parse(knockout));
}

export function planImport(existing: BackupContent, imported: BackupContent): ImportPlan {
  const existingById = new Map(existing.knockouts.map((knockout) => [knockout.id, knockout]));
  return {
    newTeams: findNewTeams(imported.followedTeams, existing.followedTeams),
    changedGroups: findChangedGroups(existing, imported),
    newKnockouts: imported.knockouts.filter(({ id }) => !existingById.has(id)),
    conflicts: imported.knockouts.flatMap((knockout) => {
      const existingKnockout = existingById.get(knockout.id);
      const isConflict =
        existingKnockout && serializeKnockout(existingKnockout) !== serializeKnockout(knockout);
      return isConflict ? { existing: existingKnockout, imported: knockout } : [];
    }),
  };
}

export function findImportLimitError(
  existing: BackupContent,
  plan: ImportPlan,
): ImportLimitError | null {
  const limits: ImportLimitError[] = [
    {
      code: 'tooManyTeams',
      newCount: plan.newTeams.length,
      availableCount: MAX_FOLLOWED_TEAM_COUNT - existing.followedTeams.length,
      maxCount: MAX_FOLLOWED_TEAM_COUNT,
    },
    {
      code: 'tooManyKnockouts',
      newCount: plan.newKnockouts.length,
      availableCount: MAX_KNOCKOUT_COUNT - existing.knockouts.length,
      maxCount: MAX_KNOCKOUT_COUNT,
    },
  ];
  return limits.find(({ newCount, availableCount }) => newCount > availableCount) ?? null;
}
