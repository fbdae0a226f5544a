import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupChips } from '@/features/groups';
import { useUnfollowTeam } from '@/features/teams';
import {
  CardList,
  EmptyState,
  Notice,
  SectionHeading,
  WithBenchCaption,
} from '@/shared/components';
import { selectOwnTeamId, useAppSelector } from '@/state';

import { type PointsKind, usePartialsRows } from '../hooks/usePartialsRows';
import { PartialsRow } from './PartialsRow';

function ListHeading({
  round,
  pointsKind,
}: {
  round: number | null;
  pointsKind: PointsKind;
}): ReactElement | null {
  const { t } = useTranslation();
  if (round === null) {
    return <Notice message={t('partials.beforeFirstRound')} />;
  }
  switch (pointsKind) {
    case 'final':
      return (
        <SectionHeading title={t('common.finalPoints')} caption={t('common.round', { round })} />
      );
    case 'projected':
      return <SectionHeading title={t('partials.rankedWithBench')} barColor="info" />;
    case 'live':
      return null;
  }
}

interface PartialsListProps {
  header: ReactNode;
  onRefresh: () => Promise<void>;
}

export function PartialsList({ header, onRefresh }: PartialsListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [groupId, setGroupId] = useState<string | null>(null);
  const { rows, round, pointsKind, retry } = usePartialsRows(groupId);
  const ownTeamId = useAppSelector(selectOwnTeamId);
  const unfollowTeam = useUnfollowTeam();
  const openTeam = useCallback(
    (teamId: number) => navigation.navigate('TeamDetail', { teamId }),
    [navigation],
  );
  return (
    <CardList
      animatesReorder
      data={rows}
      getKey={({ teamId }) => String(teamId)}
      onRefresh={onRefresh}
      header={
        <>
          {header}
          <GroupChips selectedGroupId={groupId} onSelect={setGroupId} />
          {rows.length > 0 && <ListHeading round={round} pointsKind={pointsKind} />}
        </>
      }
      empty={
        <EmptyState
          icon="people-outline"
          title={t('partials.emptyGroup.title')}
          message={t('partials.emptyGroup.message')}
        />
      }
      footer={
        rows.some(({ points, projectedPoints }) => projectedPoints !== points) && (
          <WithBenchCaption text={t('common.withBench')} />
        )
      }
      renderRow={(row) => (
        <PartialsRow
          {...row}
          round={round}
          pointsKind={pointsKind}
          isOwnTeam={row.teamId === ownTeamId}
          onOpen={openTeam}
          onRemove={unfollowTeam}
          onRetry={retry}
        />
      )}
    />
  );
}
