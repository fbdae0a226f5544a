import {
  findStartRoundError,
  getEndRound,
  KNOCKOUT_SIZES,
  listStartRounds,
  type MarketStatus,
} from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipRow, DropdownChip, FilterChip, InlineError, Text } from '@/shared/components';
import type { KnockoutFormValues } from '../../hooks/useKnockoutForm';

interface FieldProps {
  control: Control<KnockoutFormValues>;
}

export function SizeField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'size' }).field;
  return (
    <View className="gap-2">
      <Text variant="label">{t('knockouts.creator.size')}</Text>
      <ChipRow>
        {KNOCKOUT_SIZES.map((size) => (
          <FilterChip
            key={size}
            label={String(size)}
            accessibilityLabel={t('common.teamCount', { count: size })}
            isSelected={size === value}
            onPress={() => onChange(size)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function StartRoundField({
  control,
  market,
}: FieldProps & { market: MarketStatus }): ReactElement {
  const { t } = useTranslation();
  const { value: startRound, onChange } = useController({ control, name: 'startRound' }).field;
  const size = useWatch({ control, name: 'size' });
  const error = findStartRoundError({ size, startRound }, market);
  const rounds = listStartRounds(size, market);
  return (
    <View className="gap-2">
      <Text variant="label">{t('knockouts.creator.startRound')}</Text>
      <View className="flex-row flex-wrap items-center gap-3">
        <DropdownChip
          label={t('common.round', { round: startRound })}
          accessibilityLabel={t('knockouts.creator.startRoundLabel', { round: startRound })}
          icon="calendar-outline"
          options={rounds.map((round) => ({ value: round, label: t('common.round', { round }) }))}
          value={startRound}
          isDisabled={rounds.length === 0}
          onChange={onChange}
        />
        {!error && (
          <Text variant="caption" color="textSecondary">
            {t('knockouts.creator.endRound', { round: getEndRound({ size, startRound }) })}
          </Text>
        )}
      </View>
      {error && (
        <InlineError
          message={t(`knockouts.creator.errors.${error}`, {
            startRound,
            roundCount: market.roundCount,
          })}
        />
      )}
    </View>
  );
}
