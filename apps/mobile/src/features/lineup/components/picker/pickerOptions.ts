import type { PlayerFilter, PlayerSortOrder } from '@parciometro/domain';

export interface PickerOptions extends Omit<PlayerFilter, 'maxPrice'> {
  isPriceLimited: boolean;
  sortOrder: PlayerSortOrder;
}

export const DEFAULT_PICKER_OPTIONS: PickerOptions = {
  searchText: '',
  availability: null,
  clubId: null,
  isPriceLimited: true,
  sortOrder: 'highestAverage',
};

export function clearFilters({ sortOrder }: PickerOptions): PickerOptions {
  return { ...DEFAULT_PICKER_OPTIONS, isPriceLimited: false, sortOrder };
}
