import { MAX_NAME_LENGTH } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CardList,
  InlineError,
  SectionHeading,
  TeamOptionRow,
  TextField,
} from '@/shared/components';
import { selectFollowedTeams, useAppSelector } from '@/state';
import type { GroupFormValues } from '../hooks/useGroupForm';
import { useTeamsByName } from '../hooks/useTeamsByName';

interface GroupFormProps {
  control: Control<GroupFormValues>;
}

function NameField({ control }: GroupFormProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'name' });
  return (
    <TextField
      ref={ref}
      label={t('groups.form.name')}
      placeholder={t('groups.form.namePlaceholder')}
      icon="people-outline"
      returnKeyType="done"
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      hint={`${value.trim().normalize().length}/${MAX_NAME_LENGTH}`}
      errorMessage={error && t('groups.form.nameError', { maxLength: MAX_NAME_LENGTH })}
    />
  );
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
          <NameField control={control} />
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
