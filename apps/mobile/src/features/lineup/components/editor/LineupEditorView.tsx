import { FORMATIONS } from '@parciometro/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Staleness } from '@/shared/api/staleness';
import { Button, DropdownChip, Screen } from '@/shared/components';
import { useDraftActions } from '../../hooks/useDraftActions';
import type { LineupEditor } from '../../hooks/useLineupEditor';
import { useLineupSave } from '../../hooks/useLineupSave';
import { BudgetBar } from './BudgetBar';
import { DeadlineText } from './DeadlineText';
import { EditorFooter } from './EditorFooter';
import { LineupSlots } from './LineupSlots';

interface LineupEditorViewProps {
  editor: LineupEditor;
  staleness: Staleness | null;
  notice: ReactNode;
}

export function LineupEditorView({
  editor,
  staleness,
  notice,
}: LineupEditorViewProps): ReactElement {
  const { t } = useTranslation();
  const { draft, context, hasUnsavedChanges, isReadOnly } = editor;
  const { isCompleting, selectFormation, completeLineup, removeAllPlayers, discardChanges } =
    useDraftActions(editor);
  const save = useLineupSave(editor);
  const isBusy = save.isSaving || isCompleting;
  return (
    <Screen
      title={t('lineup.title')}
      subtitle={<DeadlineText market={editor.market} />}
      actions={
        <DropdownChip
          label={draft.formation}
          accessibilityLabel={t('lineup.formationLabel', { formation: draft.formation })}
          options={FORMATIONS.map((formation) => ({ value: formation, label: formation }))}
          value={draft.formation}
          onChange={selectFormation}
          isDisabled={isReadOnly || isBusy}
        />
      }
      toolbar={<BudgetBar draft={draft} context={context} />}
      staleness={staleness}
      footer={
        <EditorFooter
          editor={editor}
          save={save}
          notice={notice}
          isCompleting={isCompleting}
          onComplete={() => void completeLineup()}
        />
      }
    >
      <LineupSlots editor={editor} isBusy={isBusy} />
      {!isReadOnly && (
        <View className="flex-row flex-wrap gap-3">
          <Button
            isCompact
            variant="secondary"
            label={t('lineup.draft.clear')}
            isDisabled={isBusy || draft.lineup.length === 0}
            onPress={removeAllPlayers}
            className="grow"
          />
          <Button
            isCompact
            variant="secondary"
            label={t('lineup.draft.discard')}
            isDisabled={isBusy || !hasUnsavedChanges}
            onPress={discardChanges}
            className="grow"
          />
        </View>
      )}
    </Screen>
  );
}
