import {
  computeBalance,
  subtractDecimals,
  type LineupContext,
  type LineupDraft,
} from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ProgressBar, Text } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import type { ColorToken } from '@/shared/styles';

interface AmountProps {
  label: string;
  value: string;
  color?: ColorToken;
}

function Amount({ label, value, color }: AmountProps): ReactElement {
  return (
    <View className="flex-row items-baseline gap-1.5">
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="points" color={color}>
        {value}
      </Text>
    </View>
  );
}

interface BudgetBarProps {
  draft: LineupDraft;
  context: LineupContext;
}

export function BudgetBar({ draft, context }: BudgetBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const balance = computeBalance(draft, context);
  const cost = subtractDecimals(context.budget, balance);
  const isOverBudget = balance < 0;
  return (
    <Card
      accessibilityLabel={t('lineup.budget.label', {
        cost: formatMoney(cost),
        balance: formatMoney(balance),
      })}
      className="gap-1.5 px-3 pb-3 pt-2.5"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Amount label={t('lineup.budget.cost')} value={formatMoney(cost)} />
        <Amount
          label={t('lineup.budget.balance')}
          value={formatMoney(balance)}
          color={isOverBudget ? 'negative' : 'accentText'}
        />
      </View>
      <ProgressBar
        fraction={cost / context.budget}
        color={isOverBudget ? 'negative' : 'progressFill'}
      />
    </Card>
  );
}
