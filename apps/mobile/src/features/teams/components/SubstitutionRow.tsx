import type { Substitution } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, PlayerRow, Text } from '@/shared/components';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';
import { useFormatters } from '@/shared/i18n';

import type { LineupViewProps } from './lineupViewProps';

interface SubstitutionRowProps extends Omit<LineupViewProps, 'isFinal'> {
  substitution: Substitution;
}

export function SubstitutionRow({
  substitution,
  breakdown,
  onPressPlayer,
}: SubstitutionRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatSignedPoints } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const starter = breakdown.starters.find(
    ({ player }) => player.playerId === substitution.starterId,
  )?.player;
  const reserve = breakdown.reserves.find(
    ({ player }) => player.playerId === substitution.reserveId,
  )?.player;
  if (!starter || !reserve) {
    return null;
  }
  const title = t('teams.substitution.title', { reserve: reserve.nickname });
  const points = formatSignedPoints(substitution.pointsChange);
  const reason = t(`teams.substitution.reasons.${substitution.reason}`, {
    starter: starter.nickname,
  });
  const explanation = substitution.inheritsCaptaincy
    ? `${reason} ${t('teams.substitution.inheritsCaptaincy')}`
    : reason;
  return (
    <PlayerRow
      player={reserve}
      title={title}
      tone="info"
      isCaptain={substitution.inheritsCaptaincy}
      accessibilityLabel={t('teams.substitution.label', { title, points, explanation })}
      onPress={() => onPressPlayer(reserve.playerId)}
      leading={<IconTile icon="swap-vertical" tone="info" />}
      detail={
        <Text variant="caption" color="textSecondary">
          {explanation}
        </Text>
      }
      trailing={
        <>
          <Text variant="points" color="info">
            {points}
          </Text>
          {!isNarrow && (
            <Text variant="caption" color="textSecondary">
              {t('common.withBench').toLowerCase()}
            </Text>
          )}
        </>
      }
    />
  );
}
