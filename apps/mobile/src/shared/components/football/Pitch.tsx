import type { Position } from '@parciometro/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PitchMarkings } from './PitchMarkings';

interface PitchProps<Slot> {
  slots: readonly Slot[];
  getKey: (slot: Slot) => string | number;
  renderSlot: (slot: Slot) => ReactNode;
}

/** Centre-backs stand behind the full-backs, and the outer players of other lines behind the inner. */
function isSetBack(position: Position, slotIndex: number, slotCount: number): boolean {
  if (position === 'DEF' || position === 'FB') {
    return position === 'DEF';
  }
  return slotIndex === 0 || slotIndex === slotCount - 1;
}

export function Pitch<Slot extends { position: Position }>({
  slots,
  getKey,
  renderSlot,
}: PitchProps<Slot>): ReactElement {
  const findSlots = (position: Position): Slot[] =>
    slots.filter((slot) => slot.position === position);
  const fullBacks = findSlots('FB');
  const defense = [...fullBacks.slice(0, 1), ...findSlots('DEF'), ...fullBacks.slice(1)];
  const outfieldLines = [findSlots('FWD'), findSlots('MID'), defense];
  const goalLineColumns = [findSlots('COACH'), findSlots('GK'), []];
  return (
    <View className="min-h-[428px] justify-between gap-2 overflow-hidden rounded-card px-2 py-4">
      <PitchMarkings />
      {outfieldLines.map((line, lineIndex) => (
        <View key={lineIndex} className="flex-row justify-center">
          {line.map((slot, slotIndex) => (
            <View
              key={getKey(slot)}
              className={`max-w-[32%] flex-1 ${isSetBack(slot.position, slotIndex, line.length) ? 'pt-3.5' : ''}`}
            >
              {renderSlot(slot)}
            </View>
          ))}
        </View>
      ))}
      <View className="flex-row justify-between">
        {goalLineColumns.map((column, columnIndex) => (
          <View key={columnIndex} className="w-[30%]">
            {column.map((slot) => (
              <View key={getKey(slot)}>{renderSlot(slot)}</View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
