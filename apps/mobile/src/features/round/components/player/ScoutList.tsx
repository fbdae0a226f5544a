import { multiplyDecimal, SCOUT_POINTS } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listScouts, Notice, RowGroup, SignedChange, Tag, Text } from '@/shared/components';
import { useFormatters, useScoutName } from '@/shared/i18n';
import type { PlayerDetail } from '../../hooks/usePlayerDetail';

function ScoutRow({ code, count }: { code: string; count: number }): ReactElement {
  const { t } = useTranslation();
  const { formatSignedPoints } = useFormatters();
  const name = useScoutName()(code);
  const weight = SCOUT_POINTS[code];
  const points = weight === undefined ? null : multiplyDecimal(weight, count);
  const labelParts = [
    t('round.player.scoutLabel', { name, scoutCount: count }),
    points !== null && t('common.pointsLabel', { points: formatSignedPoints(points) }),
  ];
  return (
    <View
      accessible
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      className="min-h-10 flex-row items-center gap-2.5 px-3 py-2"
    >
      <View className="min-w-7 items-start">
        <Tag label={code} tone={points !== null && points < 0 ? 'negative' : 'positive'} />
      </View>
      <Text className="flex-1">{name}</Text>
      <Text variant="label" color="textSecondary">{`${count}×`}</Text>
      <View className="min-w-12 items-end">
        {points !== null && <SignedChange value={points} />}
      </View>
    </View>
  );
}

export function ScoutList({
  score,
  absence,
}: Pick<PlayerDetail, 'score' | 'absence'>): ReactElement {
  const { t } = useTranslation();
  if (!score) {
    return (
      <Notice
        message={
          absence === 'unknown' ? t('round.player.scoreUnavailable') : t(`common.${absence}`)
        }
      />
    );
  }
  const scouts = listScouts(score.scouts);
  if (scouts.length === 0) return <Notice message={t('round.player.noScouts')} />;
  return (
    <RowGroup>
      {scouts.map(([code, count]) => (
        <ScoutRow key={code} code={code} count={count} />
      ))}
    </RowGroup>
  );
}
