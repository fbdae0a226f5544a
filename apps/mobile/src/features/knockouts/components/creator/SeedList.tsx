import { getOpponentSeed, swapSeeds, type Team } from '@parciometro/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Notice } from '@/shared/components';
import { playHaptic } from '@/shared/utils/haptics';
import { SeedRow } from './SeedRow';

interface SeedListProps {
  teams: readonly Team[];
  size: number;
  header: ReactNode;
  onChange: (teams: Team[]) => void;
}

/** Pressing one row and then another swaps their seeds, at any distance and with a screen reader. */
export function SeedList({ teams, size, header, onChange }: SeedListProps): ReactElement {
  const { t } = useTranslation();
  const [selectedTeamId, setSelectedTeamId] = useState<number | null>(null);

  function handlePress(team: Team): void {
    const selectedTeam = teams.find(({ teamId }) => teamId === selectedTeamId);
    playHaptic('selection');
    setSelectedTeamId(selectedTeam ? null : team.teamId);
    if (selectedTeam) onChange(swapSeeds(teams, selectedTeam, team));
  }

  return (
    <CardList
      data={teams}
      getKey={({ teamId }) => String(teamId)}
      header={header}
      empty={<Notice message={t('knockouts.creator.noTeams')} />}
      renderRow={(team, index) => (
        <SeedRow
          team={team}
          seed={index + 1}
          opponent={teams.length === size ? teams[getOpponentSeed(index + 1, size) - 1] : undefined}
          isSelected={team.teamId === selectedTeamId}
          onPress={() => handlePress(team)}
          onRemove={() => onChange(teams.filter(({ teamId }) => teamId !== team.teamId))}
        />
      )}
    />
  );
}
