import { createKnockout, type KnockoutLeague, type MarketStatus } from '@parciometro/domain';
import { StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { Button, DiscardSheet, InlineError, NameField, Screen } from '@/shared/components';
import { playHaptic } from '@/shared/utils/haptics';
import { knockoutSaved, selectStaleness, useAppDispatch, useAppSelector } from '@/state';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useKnockoutForm, type KnockoutFormValues } from '../../hooks/useKnockoutForm';
import { SizeField, StartRoundField } from './KnockoutFields';
import { TeamsField } from './TeamsField';

function TeamCountError({
  control,
}: {
  control: Control<KnockoutFormValues>;
}): ReactElement | null {
  const { t } = useTranslation();
  const [size, teams] = useWatch({ control, name: ['size', 'teams'] });
  if (teams.length === size) return null;
  const errorName = teams.length < size ? 'tooFewTeams' : 'tooManyTeams';
  return (
    <InlineError
      message={t(`knockouts.creator.errors.${errorName}`, {
        size,
        difference: Math.abs(size - teams.length),
      })}
    />
  );
}

interface KnockoutFormProps {
  title: string;
  /** Undefined for a new knockout. */
  knockout: KnockoutLeague | undefined;
  market: MarketStatus;
}

export function KnockoutForm({ title, knockout, market }: KnockoutFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const staleness = useAppSelector(selectStaleness);
  const form = useKnockoutForm(knockout, market);
  const { control, handleSubmit } = form;
  const { isDirty, isSubmitted } = useFormState({ control });
  const discardConfirmation = useDiscardConfirmation(isDirty);
  // Generated once, so that a double press saves one knockout.
  const [id] = useState(() => knockout?.id ?? generateUuid());

  function saveKnockout(values: KnockoutFormValues): void {
    const createdAt = knockout?.createdAt ?? new Date().toISOString();
    dispatch(knockoutSaved(createKnockout({ ...values, id, season: market.season, createdAt })));
    playHaptic('success');
    discardConfirmation.leaveScreen(
      knockout ? StackActions.pop() : StackActions.replace('Bracket', { knockoutId: id }),
    );
  }

  const footer = (
    <>
      {isSubmitted && <TeamCountError control={control} />}
      <Button
        label={t(knockout ? 'common.actions.save' : 'knockouts.creator.generate')}
        onPress={() => void handleSubmit(saveKnockout, () => playHaptic('error'))()}
      />
    </>
  );

  return (
    <Screen title={title} staleness={staleness} isScrollable={false} footer={footer}>
      <TeamsField form={form}>
        <NameField
          control={control}
          name="name"
          label={t('knockouts.creator.name')}
          placeholder={t('knockouts.creator.namePlaceholder')}
          icon="trophy-outline"
        />
        <SizeField control={control} />
        <StartRoundField control={control} market={market} />
      </TeamsField>
      <DiscardSheet
        isVisible={discardConfirmation.isVisible}
        onConfirm={discardConfirmation.confirmDiscard}
        onClose={discardConfirmation.cancelDiscard}
      />
    </Screen>
  );
}
