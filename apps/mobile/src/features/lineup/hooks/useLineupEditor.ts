import {
  isSameLineup,
  normalizeDraft,
  type LineupContext,
  type LineupDraft,
  type MarketState,
  type MarketStatus,
} from '@parciometro/domain';
import type { Staleness } from '@/shared/api/staleness';
import {
  draftDiscarded,
  draftStored,
  selectAccount,
  selectIsSignedIn,
  selectUnsavedDraft,
  useAppDispatch,
  useAppSelector,
  type DataState,
} from '@/state';
import { useLineupData } from './useLineupData';
import type { RefetchOptions } from './useSavedLineup';

export type ReadOnlyReason = Exclude<MarketState, 'open'> | 'sessionExpired' | Staleness['cause'];

export interface LineupEditor {
  teamId: number;
  market: MarketStatus;
  /** The unsaved draft until the deadline, else the lineup saved in the game. */
  draft: LineupDraft;
  savedDraft: LineupDraft;
  context: LineupContext;
  hasUnsavedChanges: boolean;
  isReadOnly: boolean;
  updateDraft: (draft: LineupDraft) => void;
}

interface LineupEditorResult extends DataState {
  /** Null while loading, and after an error. */
  editor: LineupEditor | null;
  readOnlyReason: ReadOnlyReason | null;
  refresh: () => Promise<unknown>;
}

function findReadOnlyReason(
  market: MarketStatus | null,
  isSignedIn: boolean,
  staleness: Staleness | null,
): ReadOnlyReason | null {
  if (!isSignedIn) return 'sessionExpired';
  if (market && market.status !== 'open') return market.status;
  return staleness?.cause ?? null;
}

export function useLineupEditor(options: RefetchOptions): LineupEditorResult {
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const unsavedDraft = useAppSelector(selectUnsavedDraft);
  const { market, savedLineup, context, isPastDeadline, ...dataState } = useLineupData(options);
  const readOnlyReason = findReadOnlyReason(market, isSignedIn, dataState.staleness);
  if (!account || !market || !savedLineup || !context) {
    return { ...dataState, readOnlyReason, editor: null };
  }

  const draftScope = { teamId: account.gameTeamId, season: market.season, round: market.round };
  const savedDraft = normalizeDraft(savedLineup, context);
  const draft =
    unsavedDraft && !isPastDeadline ? normalizeDraft(unsavedDraft, context) : savedDraft;
  const editor: LineupEditor = {
    teamId: account.gameTeamId,
    market,
    draft,
    savedDraft,
    context,
    hasUnsavedChanges: !isSameLineup(draft, savedDraft),
    isReadOnly: readOnlyReason !== null,
    updateDraft: (nextDraft) =>
      dispatch(
        isSameLineup(nextDraft, savedDraft)
          ? draftDiscarded()
          : draftStored({ ...draftScope, draft: nextDraft }),
      ),
  };
  return { ...dataState, readOnlyReason, editor };
}
