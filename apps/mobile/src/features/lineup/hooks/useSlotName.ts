import type { LineupSlot } from '@parciometro/domain';
import { useTranslation } from 'react-i18next';

/** "Forward" or "Forward reserve". */
export function useSlotName({ role, position }: LineupSlot): string {
  const { t } = useTranslation();
  return t(`lineup.slot.name.${role}`, { position: t(`common.positions.${position}`) });
}
