import { computeMaxSlotPrice, findSlotPlayer, listSlotCandidates } from '@parciometro/domain';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, Text } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation/screenProps';
import { useLineupEditor } from '../hooks/useLineupEditor';
import { useSlotName } from '../hooks/useSlotName';
import { CandidateList } from './picker/CandidateList';
import { clearFilters, DEFAULT_PICKER_OPTIONS } from './picker/pickerOptions';
import { PickerToolbar } from './picker/PickerToolbar';
import { ReadOnlyNotice } from './ReadOnlyNotice';

function PriceLimit({ label, maxPrice }: { label: string; maxPrice: number }): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <View
      accessible
      accessibilityLabel={`${label}, ${formatMoney(maxPrice)}`}
      className="max-w-[40%] items-end"
    >
      <Text isFitted variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text isFitted variant="points" color={maxPrice < 0 ? 'negative' : 'accentText'}>
        {formatMoney(maxPrice)}
      </Text>
    </View>
  );
}

export function PlayerPickerScreen({
  route: { params: slot },
}: ScreenProps<'PlayerPicker'>): ReactElement {
  const { t } = useTranslation();
  const slotName = useSlotName(slot);
  // The editor, which stays mounted below this screen, has just loaded the same data.
  const { editor, readOnlyReason, isLoading, error, refresh } = useLineupEditor({
    refetchOnMountOrArgChange: false,
  });
  const [options, setOptions] = useState(DEFAULT_PICKER_OPTIONS);
  const deferredOptions = useDeferredValue(options);
  const maxPrice = editor && computeMaxSlotPrice(editor.draft, slot, editor.context);
  const candidates = editor ? listSlotCandidates(editor.draft, slot, editor.context) : [];
  const replacedPlayer = editor && findSlotPlayer(slot, editor.context);
  return (
    <Screen
      variant="modal"
      title={t('lineup.picker.title', { slot: slotName.toLowerCase() })}
      subtitle={
        replacedPlayer ? t('lineup.picker.replacing', { name: replacedPlayer.nickname }) : undefined
      }
      actions={
        maxPrice !== null && (
          <PriceLimit label={t(`lineup.picker.maxPrice.${slot.role}`)} maxPrice={maxPrice} />
        )
      }
      toolbar={
        <PickerToolbar
          options={options}
          priceFilterLabel={maxPrice === null ? null : t(`lineup.picker.priceFilter.${slot.role}`)}
          clubIds={new Set(candidates.map(({ clubId }) => clubId))}
          onChange={(changes) => setOptions({ ...options, ...changes })}
        />
      }
      footer={readOnlyReason && <ReadOnlyNotice reason={readOnlyReason} onRetry={refresh} />}
      isLoading={isLoading}
      error={error}
      onRetry={refresh}
      isScrollable={false}
    >
      {editor && (
        <CandidateList
          editor={editor}
          slot={slot}
          candidates={candidates}
          maxPrice={maxPrice}
          options={deferredOptions}
          onClearFilters={() => setOptions(clearFilters)}
        />
      )}
    </Screen>
  );
}
