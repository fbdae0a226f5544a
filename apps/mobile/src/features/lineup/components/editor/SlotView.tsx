import { findSlotPlayer, type LineupSlot } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyPitchSlot, PitchPlayer } from '@/shared/components';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';
import { useFormatters } from '@/shared/i18n';
import type { LineupEditor } from '../../hooks/useLineupEditor';
import { useSlotName } from '../../hooks/useSlotName';
import { AVAILABILITY_STYLES } from '../availabilityStyles';

interface SlotViewProps {
  slot: LineupSlot;
  editor: LineupEditor;
  onPress?: () => void;
}

export function SlotView({ slot, editor, onPress }: SlotViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useFormatters();
  const isNarrowLayout = useIsNarrowLayout();
  const slotName = useSlotName(slot);
  const player = findSlotPlayer(slot, editor.context);
  const isReserve = slot.role === 'reserve';
  if (!player) {
    return (
      <EmptyPitchSlot
        label={
          isReserve ? t('lineup.slot.pick') : t(`common.positionAbbreviations.${slot.position}`)
        }
        accessibilityLabel={t('lineup.slot.empty', { slot: slotName })}
        isCompact={isReserve}
        onPress={onPress}
      />
    );
  }

  const isCaptain = player.playerId === editor.draft.captainId;
  const isLuxuryReserve = player.playerId === editor.draft.luxuryReserveId;
  const showsAvailability = editor.market.status === 'open' && player.availability !== 'probable';
  const accessibilityLabel = [
    player.nickname,
    slotName,
    formatMoney(player.price),
    isCaptain && t('common.captain'),
    isLuxuryReserve && t('common.luxuryReserve'),
    showsAvailability && t(`common.availabilities.${player.availability}`),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <PitchPlayer
      {...(showsAvailability && AVAILABILITY_STYLES[player.availability])}
      player={player}
      label={
        isNarrowLayout || showsAvailability ? formatAmount(player.price) : formatMoney(player.price)
      }
      accessibilityLabel={accessibilityLabel}
      isCaptain={isCaptain}
      isLuxuryReserve={isLuxuryReserve}
      isCompact={isReserve}
      onPress={onPress}
    />
  );
}
