import type { Team } from '@parciometro/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { TeamShield, Text } from '@/shared/components';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';
import { useFormatters } from '@/shared/i18n';

import { usePartialsRowLabel } from '../hooks/usePartialsRowLabel';
import type { PartialsRowData, PointsKind } from '../hooks/usePartialsRows';
import { OwnerCaption } from './OwnerCaption';
import { PointsAnnotation } from './PointsAnnotation';
import { RemovableRow } from './RemovableRow';
import { RowStatus } from './RowStatus';

interface PartialsRowProps extends PartialsRowData {
  round: number | null;
  pointsKind: PointsKind;
  isOwnTeam: boolean;
  onOpen: (teamId: number) => void;
  onRemove: (team: Team) => void;
  onRetry: () => void;
}

export const PartialsRow = memo(function PartialsRow({
  round,
  pointsKind,
  isOwnTeam,
  onOpen,
  onRemove,
  onRetry,
  ...row
}: PartialsRowProps): ReactElement {
  const { formatNumber, formatPoints } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const hasLargeText = useHasLargeText();
  const accessibilityLabel = usePartialsRowLabel(row, pointsKind, isOwnTeam);
  const { teamId, team, position, points } = row;
  const pointsColor = pointsKind === 'projected' ? 'info' : 'textPrimary';
  const isAnnotationBesidePoints = hasLargeText || !isNarrow;
  const annotation = (
    <PointsAnnotation
      seriesKey={`${teamId}:${round}:${pointsKind}`}
      points={points}
      projectedPoints={row.projectedPoints}
    />
  );
  return (
    <RemovableRow
      rowId={teamId}
      accessibilityLabel={accessibilityLabel}
      isHighlighted={isOwnTeam}
      onPress={row.status === 'failed' ? onRetry : () => onOpen(teamId)}
      onRemove={() => onRemove(team)}
    >
      <Text
        variant="label"
        weight="bold"
        color={position === 1 ? 'warning' : 'textSecondary'}
        className="min-w-[18px] text-center"
      >
        {formatNumber(position)}
      </Text>
      <TeamShield url={team.shieldUrl} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-end gap-x-1.5">
          <Text
            variant="rowTitle"
            numberOfLines={isNarrow ? 2 : 1}
            className={hasLargeText ? 'w-full' : 'min-w-0 flex-1'}
          >
            {team.name}
          </Text>
          {isAnnotationBesidePoints && annotation}
          <Text variant="points" color={points === null ? 'textSecondary' : pointsColor}>
            {formatPoints(points)}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-end gap-x-1.5">
          <OwnerCaption nickname={team.ownerNickname} isOwnTeam={isOwnTeam} isNarrow={isNarrow} />
          {!isAnnotationBesidePoints && annotation}
          <RowStatus row={row} isFinal={pointsKind === 'final'} />
        </View>
      </View>
    </RemovableRow>
  );
});
