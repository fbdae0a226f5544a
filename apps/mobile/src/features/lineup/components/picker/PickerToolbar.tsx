import { AVAILABILITIES, PLAYER_SORT_ORDERS } from '@parciometro/domain';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, ClubsContext, DropdownChip, FilterChip, SearchField } from '@/shared/components';
import type { PickerOptions } from './pickerOptions';

interface FilterDropdownProps<Value> {
  name: string;
  options: { value: Value; label: string }[];
  /** Null selects "All". */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

function FilterDropdown<Value extends string | number>({
  name,
  options,
  value,
  onChange,
}: FilterDropdownProps<Value>): ReactElement {
  const { t } = useTranslation();
  const allOption = { value: null, label: t('lineup.picker.all') };
  const selectedOption = options.find((option) => option.value === value);
  return (
    <DropdownChip<Value | null>
      label={selectedOption?.label ?? name}
      accessibilityLabel={`${name}, ${(selectedOption ?? allOption).label}`}
      options={[allOption, ...options]}
      value={value}
      isSelected={value !== null}
      onChange={onChange}
    />
  );
}

interface PickerToolbarProps {
  options: PickerOptions;
  /** Null for a slot without a price limit. */
  priceFilterLabel: string | null;
  /** The clubs that have a player to pick. */
  clubIds: ReadonlySet<number>;
  onChange: (changes: Partial<PickerOptions>) => void;
}

export function PickerToolbar({
  options,
  priceFilterLabel,
  clubIds,
  onChange,
}: PickerToolbarProps): ReactElement {
  const { t } = useTranslation();
  const clubsById = use(ClubsContext);
  const sortLabel = t(`lineup.picker.sortOrders.${options.sortOrder}`);
  const clubOptions = [...clubsById.values()]
    .filter(({ clubId }) => clubIds.has(clubId))
    .map(({ clubId, name }) => ({ value: clubId, label: name }))
    .sort((first, second) => first.label.localeCompare(second.label));
  return (
    <>
      <SearchField
        placeholder={t('lineup.picker.search')}
        value={options.searchText}
        onChangeText={(searchText) => onChange({ searchText })}
      />
      <ChipRow>
        <DropdownChip
          isSelected
          label={sortLabel}
          accessibilityLabel={`${t('lineup.picker.sort')}, ${sortLabel}`}
          options={PLAYER_SORT_ORDERS.map((value) => ({
            value,
            label: t(`lineup.picker.sortOrders.${value}`),
          }))}
          value={options.sortOrder}
          onChange={(sortOrder) => onChange({ sortOrder })}
        />
        {priceFilterLabel !== null && (
          <FilterChip
            label={priceFilterLabel}
            isSelected={options.isPriceLimited}
            onPress={() => onChange({ isPriceLimited: !options.isPriceLimited })}
          />
        )}
        <FilterDropdown
          name={t('lineup.picker.availability')}
          options={AVAILABILITIES.map((value) => ({
            value,
            label: t(`common.availabilities.${value}`),
          }))}
          value={options.availability}
          onChange={(availability) => onChange({ availability })}
        />
        <FilterDropdown
          name={t('lineup.picker.club')}
          options={clubOptions}
          value={options.clubId}
          onChange={(clubId) => onChange({ clubId })}
        />
      </ChipRow>
    </>
  );
}
