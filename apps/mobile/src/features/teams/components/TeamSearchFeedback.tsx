import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Notice, SkeletonRows } from '@/shared/components';
import { useErrorMessage } from '@/shared/i18n';

import type { TeamSearch } from '../hooks/useTeamSearch';

const SKELETON_ROW_COUNT = 5;

/** What a team search shows in place of results. */
export function TeamSearchFeedback({
  search,
  query,
}: {
  search: TeamSearch;
  query: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (search.isOffline) {
    return (
      <Notice tone="warning" icon="cloud-offline-outline" message={t('teams.search.offline')} />
    );
  }
  switch (search.status) {
    case 'tooShort':
      return <Notice message={t('teams.search.tooShort', { length: MIN_SEARCH_LENGTH })} />;
    case 'tooLong':
      return (
        <Notice
          tone="negative"
          message={t('teams.search.tooLong', { length: MAX_SEARCH_LENGTH })}
        />
      );
    case 'loading':
      return <SkeletonRows rowCount={SKELETON_ROW_COUNT} />;
    case 'error':
      return (
        search.error && (
          <Notice
            tone="negative"
            message={getErrorMessage(search.error)}
            action={{ label: t('common.actions.retry'), onPress: search.retry }}
          />
        )
      );
    case 'success':
      return (
        <EmptyState
          icon="search-outline"
          title={t('teams.search.noResults', { query: query.trim() })}
          message={t('teams.search.noResultsHint')}
        />
      );
  }
}
