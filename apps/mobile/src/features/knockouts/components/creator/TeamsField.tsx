import { KNOCKOUT_SIZES, type Team } from '@parciometro/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, SectionHeading } from '@/shared/components';
import type { KnockoutFormValues } from '../../hooks/useKnockoutForm';
import { SeedingActions } from './SeedingActions';
import { SeedList } from './SeedList';
import { TeamPickerSheet } from './TeamPickerSheet';

interface TeamsFieldProps {
  form: UseFormReturn<KnockoutFormValues>;
  /** The other fields, which scroll with the list of teams. */
  children: ReactNode;
}

export function TeamsField({
  form: { control, getValues, setValue },
  children,
}: TeamsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value: teams, onChange } = useController({ control, name: 'teams' }).field;
  const size = useWatch({ control, name: 'size' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const countText = t('knockouts.creator.selectedCount', { selectedCount: teams.length, size });

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  /** The bracket grows to hold the selection. */
  function selectTeams(selectedTeams: Team[]): void {
    const fittingSize = KNOCKOUT_SIZES.findLast(
      (candidate) => candidate / 2 < selectedTeams.length,
    );
    if (fittingSize !== undefined && fittingSize > size)
      setValue('size', fittingSize, { shouldDirty: true });
    onChange(selectedTeams);
  }

  const header = (
    <>
      {children}
      <SectionHeading title={t('knockouts.creator.teams')} caption={countText} />
      <Button
        variant="secondary"
        icon="people-outline"
        label={t('knockouts.creator.pickTeams')}
        onPress={openPicker}
      />
      {teams.length > 1 && (
        <SeedingActions getTeams={() => getValues('teams')} onChange={onChange} />
      )}
    </>
  );

  return (
    <>
      <SeedList teams={teams} size={size} header={header} onChange={onChange} />
      {isPickerVisible && (
        <TeamPickerSheet
          teams={teams}
          subtitle={countText}
          onChange={selectTeams}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}
