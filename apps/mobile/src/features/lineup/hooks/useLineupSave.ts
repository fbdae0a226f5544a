import { isSameLineup, type LineupDraft } from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/shared/components';
import { useErrorMessage, useLocale } from '@/shared/i18n';
import { playHaptic } from '@/shared/utils/haptics';
import { savedLineupReceived, useActionListener, useAppDispatch } from '@/state';
import { classifyReadBack, saveLineup, type SaveOutcome } from '../services/saveLineup';
import type { LineupEditor } from './useLineupEditor';

export interface LineupSave {
  isSaving: boolean;
  /** Why the last save failed. Null again once the user edits the draft. */
  failureMessage: string | null;
  saveDraft: () => Promise<void>;
}

export function useLineupSave(editor: LineupEditor): LineupSave {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const locale = useLocale();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const [isSaving, setIsSaving] = useState(false);
  const [lastSave, setLastSave] = useState<{ draft: LineupDraft; outcome: SaveOutcome } | null>(
    null,
  );

  function formatFailure(outcome: SaveOutcome): string | null {
    if (outcome.type === 'saved') return null;
    if (outcome.type !== 'refused') return t(`lineup.save.${outcome.type}`);
    // The sign-in screen reports an expired session.
    return outcome.error.code === 'unauthorized' ? null : getErrorMessage(outcome.error);
  }

  function reportOutcome(draft: LineupDraft, outcome: SaveOutcome): void {
    setLastSave({ draft, outcome });
    playHaptic(outcome.type === 'saved' ? 'success' : 'error');
    if (outcome.type === 'saved') showToast({ message: t('lineup.save.saved') });
    // The user can leave the editor while the save is in flight.
    const message = formatFailure(outcome);
    if (message !== null && !navigation.isFocused()) showToast({ message, tone: 'negative' });
  }

  useActionListener(savedLineupReceived, ({ payload: savedLineup }) => {
    if (lastSave?.outcome.type !== 'unconfirmed') return;
    reportOutcome(lastSave.draft, classifyReadBack(savedLineup, lastSave.draft));
  });

  async function saveDraft(): Promise<void> {
    const { teamId, draft } = editor;
    showToast(null);
    setLastSave(null);
    setIsSaving(true);
    reportOutcome(draft, await dispatch(saveLineup({ teamId, draft, locale })));
    setIsSaving(false);
  }

  const isLastSaveCurrent =
    lastSave && (editor.isReadOnly || isSameLineup(lastSave.draft, editor.draft));
  return {
    isSaving,
    failureMessage: isLastSaveCurrent ? formatFailure(lastSave.outcome) : null,
    saveDraft,
  };
}
