import { UNKNOWN_VALUE_TEXT, type Player, type ScoreCorrection } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile, SignedChange, Text } from '@/shared/components';
import { useFormatters, useScoutName } from '@/shared/i18n';

interface CorrectionRowProps {
  correction: ScoreCorrection;
  players: Player[];
}

function useCorrectionText({ correction, players }: CorrectionRowProps): {
  title: string;
  reason: string;
} {
  const { t } = useTranslation();
  const getScoutName = useScoutName();
  const getNickname = (id: number): string =>
    players.find(({ playerId }) => playerId === id)?.nickname ?? UNKNOWN_VALUE_TEXT;

  switch (correction.type) {
    case 'scoutRevised':
      return {
        title: getNickname(correction.playerId),
        reason: t(
          correction.countChange > 0 ? 'corrections.scoutAdded' : 'corrections.scoutRemoved',
          {
            scout: getScoutName(correction.scout),
            scoutCount: Math.abs(correction.countChange),
          },
        ),
      };
    case 'pointsRevised':
      return { title: getNickname(correction.playerId), reason: t('corrections.pointsRevised') };
    case 'substitution':
      return {
        title: t('corrections.reserveEntered', { reserve: getNickname(correction.reserveId) }),
        reason: t(
          correction.isLuxuryReserve ? 'corrections.luxuryReason' : 'corrections.benchReason',
          { starter: getNickname(correction.starterId) },
        ),
      };
    case 'totalAdjusted':
      return {
        title: t('corrections.totalAdjusted'),
        reason: t('corrections.totalAdjustedReason'),
      };
  }
}

export function CorrectionRow(props: CorrectionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatSignedPoints } = useFormatters();
  const { title, reason } = useCorrectionText(props);
  const { type, pointsChange } = props.correction;
  const pointsLabel = t('common.pointsLabel', { points: formatSignedPoints(pointsChange) });
  return (
    <View
      accessible
      accessibilityLabel={`${title}, ${reason}, ${pointsLabel}`}
      className="min-h-[54px] flex-row items-center gap-2.5 px-3 py-1.5"
    >
      {type === 'substitution' ? (
        <IconTile icon="swap-vertical" tone="info" />
      ) : (
        <IconTile icon="create-outline" />
      )}
      <View className="flex-1">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {reason}
        </Text>
      </View>
      <SignedChange value={pointsChange} variant="points" />
    </View>
  );
}
