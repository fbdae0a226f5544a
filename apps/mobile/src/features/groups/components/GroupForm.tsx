import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTeamsByName } from '@/features/teams';
import {
  CardList,
  InlineError,
  NameField,
  SectionHeading,
  TeamOptionRow,
} from '@/shared/components';
import { selectFollowedTeams, useAppSelector } from '@/state';
import type { GroupFormValues } from '../hooks/useGroupForm';

interface GroupFormProps {
  control: Control<GroupFormValues>;
}

export function GroupForm({ control }: GroupFormProps): ReactElement {
  const { t } = useTranslation();
  const teams = useTeamsByName(useAppSelector(selectFollowedTeams));
  const {
    field: { value: selectedIds, onChange },
    fieldState: { error },
  } = useController({ control, name: 'teamIds' });

  function toggleTeam(teamId: number): void {
    onChange(
      selectedIds.includes(teamId)
        ? selectedIds.filter((id) => id !== teamId)
        : [...selectedIds, teamId],
    );
  }

  const selectionAction =
    selectedIds.length === teams.length
      ? { label: t('common.actions.clear'), onPress: () => onChange([]) }
      : {
          label: t('groups.form.selectAll'),
          onPress: () => onChange(teams.map(({ teamId }) => teamId)),
        };

  return (
    <CardList
      data={teams}
      getKey={({ teamId }) => String(teamId)}
      renderRow={(team) => (
        <TeamOptionRow
          team={team}
          indicator="checkbox"
          isChecked={selectedIds.includes(team.teamId)}
          onPress={() => toggleTeam(team.teamId)}
        />
      )}
      header={
        <>
          <NameField
            control={control}
            name="name"
            label={t('groups.form.name')}
            placeholder={t('groups.form.namePlaceholder')}
            icon="people-outline"
          />
          <SectionHeading
            title={t('groups.form.teams', {
              selectedCount: selectedIds.length,
              teamCount: teams.length,
            })}
            action={selectionAction}
          />
          {error && <InlineError message={t('groups.form.teamsError')} />}
        </>
      }
    />
  );
}
