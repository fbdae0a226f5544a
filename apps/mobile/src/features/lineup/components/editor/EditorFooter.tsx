import { validateLineup } from '@parciometro/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/shared/components';
import type { LineupEditor } from '../../hooks/useLineupEditor';
import type { LineupSave } from '../../hooks/useLineupSave';
import { UnsavedChangesCaption } from '../UnsavedChangesCaption';
import { ProblemMessage } from './ProblemMessage';

interface EditorFooterProps {
  editor: LineupEditor;
  save: LineupSave;
  /** Replaces the buttons while the editor is read-only. */
  notice: ReactNode;
  isCompleting: boolean;
  onComplete: () => void;
}

export function EditorFooter({
  editor,
  save,
  notice,
  isCompleting,
  onComplete,
}: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const { draft, context, hasUnsavedChanges, isReadOnly } = editor;
  const [problem] = validateLineup(draft, context);
  const failureNotice = save.failureMessage !== null && (
    <Notice tone="negative" message={save.failureMessage} />
  );
  if (isReadOnly) {
    return (
      <>
        {failureNotice}
        {notice}
      </>
    );
  }
  return (
    <>
      {failureNotice}
      {problem && <ProblemMessage problem={problem} context={context} />}
      {hasUnsavedChanges && !problem && !failureNotice && <UnsavedChangesCaption />}
      {problem?.type === 'incomplete' && (
        <Button
          variant="secondary"
          icon="sparkles-outline"
          label={t('lineup.fill.action')}
          isBusy={isCompleting}
          onPress={onComplete}
        />
      )}
      <Button
        icon={problem ? undefined : 'checkmark'}
        label={t('lineup.save.action')}
        isDisabled={problem !== undefined}
        isBusy={save.isSaving}
        onPress={() => void save.saveDraft()}
      />
    </>
  );
}
