import { formatMoney, type LineupProblem, type Locale } from '@parciometro/domain';

export type Refusal = LineupProblem | { type: 'marketClosed' };

const MESSAGES: Record<Locale, Record<Refusal['type'], string>> = {
  'pt-BR': {
    marketClosed: 'O mercado está fechado. A escalação não pode ser alterada.',
    unknownPlayer: 'Um jogador da escalação não está mais no mercado.',
    duplicatePlayer: 'O mesmo jogador aparece duas vezes na escalação.',
    overBudget: 'Acima do orçamento em {amount}.',
    wrongFormation: 'Os jogadores não correspondem ao esquema escolhido.',
    incomplete: 'A escalação precisa de 11 jogadores e um técnico.',
    noCaptain: 'Escolha um capitão entre os titulares.',
    coachAsCaptain: 'O técnico não pode ser o capitão.',
    invalidBench: 'O banco aceita um reserva por posição do esquema, sem técnico.',
    reserveTooExpensive:
      'Um reserva não pode custar mais que o titular mais barato da posição ({amount}).',
    invalidLuxuryReserve: 'O Reserva de Luxo precisa estar no banco.',
  },
  en: {
    marketClosed: 'The market is closed. The lineup cannot be changed.',
    unknownPlayer: 'A player in the lineup is no longer on the market.',
    duplicatePlayer: 'The same player is in the lineup twice.',
    overBudget: 'Over budget by {amount}.',
    wrongFormation: 'The players do not match the chosen formation.',
    incomplete: 'The lineup needs 11 players and a coach.',
    noCaptain: 'Choose a captain among the starters.',
    coachAsCaptain: 'The coach cannot be the captain.',
    invalidBench: 'The bench takes one reserve per position of the formation, and no coach.',
    reserveTooExpensive:
      'A reserve cannot cost more than the cheapest starter of the position ({amount}).',
    invalidLuxuryReserve: 'The luxury reserve must be on the bench.',
  },
};

function getAmount(refusal: Refusal): number | null {
  if (refusal.type === 'overBudget') return refusal.excess;
  return refusal.type === 'reserveTooExpensive' ? refusal.maxPrice : null;
}

export function formatRefusal(refusal: Refusal, locale: Locale): string {
  const amount = formatMoney(getAmount(refusal), locale);
  return MESSAGES[locale][refusal.type].replace('{amount}', () => amount);
}
