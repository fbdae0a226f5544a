import {
  filterPlayers,
  indexMatchesByClubId,
  pickPlayer,
  sortPlayers,
  type LineupSlot,
  type MarketPlayer,
} from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, ClubsContext, EmptyState } from '@/shared/components';
import { playHaptic } from '@/shared/utils/haptics';
import { selectSnapshot, useAppSelector } from '@/state';
import type { LineupEditor } from '../../hooks/useLineupEditor';
import { CandidateRow } from './CandidateRow';
import type { PickerOptions } from './pickerOptions';

interface CandidateListProps {
  editor: LineupEditor;
  slot: LineupSlot;
  candidates: readonly MarketPlayer[];
  maxPrice: number | null;
  options: PickerOptions;
  onClearFilters: () => void;
}

export function CandidateList({
  editor,
  slot,
  candidates,
  maxPrice,
  options,
  onClearFilters,
}: CandidateListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clubsById = use(ClubsContext);
  const snapshot = useAppSelector(selectSnapshot);
  const { draft, market, isReadOnly, updateDraft } = editor;
  const matchesByClubId = indexMatchesByClubId(
    snapshot?.round === market.round ? snapshot.matches : [],
  );
  const filter = { ...options, maxPrice: options.isPriceLimited ? maxPrice : null };

  function pickCandidate(playerId: number): void {
    // The rows stay pressable while the screen animates out.
    if (!navigation.isFocused()) return;
    playHaptic('selection');
    updateDraft(pickPlayer(draft, slot, playerId));
    navigation.goBack();
  }

  return (
    <CardList
      // A new key scrolls the list back to its first row.
      key={[options.sortOrder, options.availability, options.clubId, options.isPriceLimited].join()}
      data={sortPlayers(filterPlayers(candidates, filter, clubsById), options.sortOrder)}
      getKey={({ playerId }) => String(playerId)}
      renderRow={(player) => (
        <CandidateRow
          player={player}
          role={slot.role}
          maxPrice={maxPrice}
          matchesByClubId={matchesByClubId}
          isDisabled={isReadOnly}
          onPress={() => pickCandidate(player.playerId)}
        />
      )}
      empty={
        !isReadOnly && (
          <EmptyState
            icon="search-outline"
            title={t('lineup.picker.emptyTitle')}
            message={t('lineup.picker.emptyMessage')}
          >
            <Button
              variant="secondary"
              label={t('lineup.picker.clearFilters')}
              onPress={onClearFilters}
            />
          </EmptyState>
        )
      }
    />
  );
}
