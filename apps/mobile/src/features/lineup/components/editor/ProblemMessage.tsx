import type { LineupContext, LineupProblem } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InlineError } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

interface ProblemMessageProps {
  problem: LineupProblem;
  context: LineupContext;
}

export function ProblemMessage({ problem, context }: ProblemMessageProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  function formatProblem(): string {
    switch (problem.type) {
      case 'overBudget':
        return t('lineup.problems.overBudget', { excess: formatMoney(problem.excess) });
      case 'incomplete':
        return t('lineup.problems.incomplete', { count: problem.emptySlotCount });
      case 'reserveTooExpensive':
        return t('lineup.problems.reserveTooExpensive', {
          name: context.playersById.get(problem.playerId)?.nickname,
          maxPrice: formatMoney(problem.maxPrice),
        });
      default:
        return t(`lineup.problems.${problem.type}`);
    }
  }

  return (
    <View className="items-center">
      <InlineError message={formatProblem()} />
    </View>
  );
}
