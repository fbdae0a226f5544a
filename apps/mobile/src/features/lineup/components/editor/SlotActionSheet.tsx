import {
  findSlotPlayer,
  removePlayer,
  setCaptain,
  toggleLuxuryReserve,
  type LineupDraft,
  type LineupSlot,
} from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { playHaptic } from '@/shared/utils/haptics';
import type { LineupEditor } from '../../hooks/useLineupEditor';
import { useSlotName } from '../../hooks/useSlotName';

interface SlotActionSheetProps {
  slot: LineupSlot;
  editor: LineupEditor;
  onClose: () => void;
}

export function SlotActionSheet({
  slot,
  editor,
  onClose,
}: SlotActionSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const slotName = useSlotName(slot);
  const { draft, context, updateDraft } = editor;
  const player = findSlotPlayer(slot, context);
  if (!player) return null;

  function assignRole(nextDraft: LineupDraft): void {
    playHaptic('selection');
    updateDraft(nextDraft);
  }

  const { playerId, nickname, price, availability } = player;
  const canBecomeCaptain =
    slot.role === 'starter' && slot.position !== 'COACH' && playerId !== draft.captainId;
  const isLuxuryReserve = playerId === draft.luxuryReserveId;
  const actions: (SheetAction | false)[] = [
    canBecomeCaptain && {
      label: t('lineup.slot.makeCaptain'),
      icon: 'ribbon-outline',
      onPress: () => assignRole(setCaptain(draft, playerId)),
    },
    slot.role === 'reserve' && {
      label: t(
        isLuxuryReserve ? 'lineup.slot.clearLuxuryReserve' : 'lineup.slot.makeLuxuryReserve',
      ),
      icon: 'star-outline',
      onPress: () => assignRole(toggleLuxuryReserve(draft, playerId)),
    },
    {
      label: t('lineup.slot.replace'),
      icon: 'swap-horizontal-outline',
      onPress: () => navigation.navigate('PlayerPicker', slot),
    },
    {
      label: t('common.actions.remove'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => updateDraft(removePlayer(draft, playerId)),
    },
  ];
  return (
    <ActionSheet
      isVisible
      title={nickname}
      subtitle={[slotName, formatMoney(price), t(`common.availabilities.${availability}`)].join(
        ' · ',
      )}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}
