import type { ReactElement } from 'react';
import { EmptyState, ErrorState, SkeletonRows } from '@/shared/components';
import type { DataState } from '@/state';

const SKELETON_ROW_COUNT = 8;

interface ListFeedbackProps {
  state: DataState;
  onRetry: () => unknown;
  emptyTitle: string;
  emptyMessage: string;
}

/** What a tab shows in place of its rows. Each tab has its own request, so it fails alone. */
export function ListFeedback({
  state,
  onRetry,
  emptyTitle,
  emptyMessage,
}: ListFeedbackProps): ReactElement {
  if (state.error) return <ErrorState error={state.error} onRetry={onRetry} />;
  if (state.isLoading) return <SkeletonRows rowCount={SKELETON_ROW_COUNT} />;
  return <EmptyState icon="football-outline" title={emptyTitle} message={emptyMessage} />;
}
