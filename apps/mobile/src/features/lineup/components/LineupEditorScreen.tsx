import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '@/shared/components';
import { useLineupEditor } from '../hooks/useLineupEditor';
import { LineupEditorView } from './editor/LineupEditorView';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { SignInPrompt } from './SignInPrompt';

export function LineupEditorScreen(): ReactElement {
  const { t } = useTranslation();
  // The user may have saved another lineup in the game's own app a moment ago.
  const { editor, readOnlyReason, isLoading, error, staleness, refresh } = useLineupEditor({
    refetchOnMountOrArgChange: true,
  });

  if (editor) {
    return (
      <LineupEditorView
        editor={editor}
        staleness={staleness}
        notice={readOnlyReason && <ReadOnlyNotice reason={readOnlyReason} onRetry={refresh} />}
      />
    );
  }
  if (readOnlyReason === 'sessionExpired') {
    return (
      <Screen title={t('lineup.title')}>
        <SignInPrompt />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('lineup.title')}
      isLoading={isLoading}
      skeleton={
        <>
          <Skeleton className="h-16 rounded-card" />
          <Skeleton className="h-[428px] rounded-card" />
          <Skeleton className="h-28 rounded-card" />
        </>
      }
      error={error}
      onRetry={refresh}
    />
  );
}
