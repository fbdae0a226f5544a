import {
  changeFormation,
  createEmptyDraft,
  fillEmptySlots,
  findPlayers,
  type Formation,
  type LineupDraft,
} from '@parciometro/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { createTimeSlicer } from '../services/createTimeSlicer';
import type { LineupEditor } from './useLineupEditor';

interface DraftActions {
  isCompleting: boolean;
  selectFormation: (formation: Formation) => void;
  completeLineup: () => Promise<void>;
  removeAllPlayers: () => void;
  discardChanges: () => void;
}

/** The edits that change several slots at once. Each offers an undo. */
export function useDraftActions({
  draft,
  savedDraft,
  context,
  updateDraft,
}: LineupEditor): DraftActions {
  const { t } = useTranslation();
  const { formatNameList } = useFormatters();
  const showToast = useToast();
  const [isCompleting, setIsCompleting] = useState(false);

  function updateWithUndo(nextDraft: LineupDraft, message: string): void {
    updateDraft(nextDraft);
    showToast({
      message,
      action: { label: t('common.actions.undo'), onPress: () => updateDraft(draft) },
    });
  }

  function selectFormation(formation: Formation): void {
    showToast(null);
    const nextDraft = changeFormation(draft, formation, context);
    const keptIds = [...nextDraft.lineup, ...nextDraft.reserves];
    const droppedIds = [...draft.lineup, ...draft.reserves].filter(
      (playerId) => !keptIds.includes(playerId),
    );
    if (droppedIds.length === 0) return updateDraft(nextDraft);
    const names = formatNameList(findPlayers(droppedIds, context).map(({ nickname }) => nickname));
    updateWithUndo(nextDraft, t('lineup.formationDropped', { formation, names }));
  }

  async function completeLineup(): Promise<void> {
    setIsCompleting(true);
    const filledDraft = await fillEmptySlots(draft, context, createTimeSlicer());
    setIsCompleting(false);
    if (filledDraft) updateWithUndo(filledDraft, t('lineup.fill.done'));
    else showToast({ message: t('lineup.fill.impossible'), tone: 'negative' });
  }

  return {
    isCompleting,
    selectFormation,
    completeLineup,
    removeAllPlayers: () =>
      updateWithUndo(createEmptyDraft(draft.formation), t('lineup.draft.cleared')),
    discardChanges: () => updateWithUndo(savedDraft, t('lineup.draft.discarded')),
  };
}
