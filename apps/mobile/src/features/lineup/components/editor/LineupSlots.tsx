import {
  listReserveSlots,
  listStarterSlots,
  UNKNOWN_VALUE_TEXT,
  type LineupSlot,
  type Position,
} from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bench, EmptyPitchSlot, Pitch, SectionHeading, useToast } from '@/shared/components';
import type { LineupEditor } from '../../hooks/useLineupEditor';
import { SlotActionSheet } from './SlotActionSheet';
import { SlotView } from './SlotView';

interface LineupSlotsProps {
  editor: LineupEditor;
  /** Presses are ignored while the draft is being saved or completed. */
  isBusy: boolean;
}

export function LineupSlots({ editor, isBusy }: LineupSlotsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [selectedSlot, setSelectedSlot] = useState<LineupSlot | null>(null);
  const { draft, context, isReadOnly } = editor;
  const starterSlots = listStarterSlots(draft, context);
  const reserveSlots = listReserveSlots(draft, context);
  if (isReadOnly && selectedSlot) setSelectedSlot(null);

  function openSlot(slot: LineupSlot): void {
    if (isBusy) return;
    // A pending undo would also revert the edit that starts here.
    showToast(null);
    if (slot.playerId === null) navigation.navigate('PlayerPicker', slot);
    else setSelectedSlot(slot);
  }

  function renderSlot(slot: LineupSlot): ReactElement {
    return (
      <SlotView
        slot={slot}
        editor={editor}
        onPress={isReadOnly ? undefined : () => openSlot(slot)}
      />
    );
  }

  function renderBenchPosition(position: Position): ReactElement {
    const reserveSlot = reserveSlots.find((slot) => slot.position === position);
    if (reserveSlot) return renderSlot(reserveSlot);
    const label = t('lineup.slot.unused', { position: t(`common.positions.${position}`) });
    return <EmptyPitchSlot isCompact label={UNKNOWN_VALUE_TEXT} accessibilityLabel={label} />;
  }

  return (
    <>
      <Pitch
        slots={starterSlots}
        getKey={(slot) => starterSlots.indexOf(slot)}
        renderSlot={renderSlot}
      />
      <SectionHeading
        title={t('common.bench')}
        caption={t('lineup.benchCount', {
          reserveCount: draft.reserves.length,
          slotCount: reserveSlots.length,
        })}
      />
      <Bench renderSlot={renderBenchPosition} />
      {selectedSlot && (
        <SlotActionSheet
          slot={selectedSlot}
          editor={editor}
          onClose={() => setSelectedSlot(null)}
        />
      )}
    </>
  );
}
