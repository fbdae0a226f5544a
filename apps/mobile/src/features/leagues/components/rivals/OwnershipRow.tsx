import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlayerRow, ProgressBar, SignedChange, Tag, Text } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import type { OwnershipEntry, RivalAnalysis } from '../../services/analyzeRivals';

type OwnershipRowProps = OwnershipEntry & Pick<RivalAnalysis, 'countedRivalCount'>;

function NetPoints({ kickoffAt, netPoints, isMatchOver }: OwnershipEntry): ReactElement {
  const { t } = useTranslation();
  const { formatTimeOrWeekday } = useFormatters();
  if (kickoffAt) {
    return (
      <Tag isOutlined tone="warning" icon="time-outline" label={formatTimeOrWeekday(kickoffAt)} />
    );
  }
  return (
    <>
      <SignedChange value={netPoints} variant="points" />
      {!isMatchOver && (
        <Text variant="tag" color="accentText">
          {t('leagues.rivals.inPlay')}
        </Text>
      )}
    </>
  );
}

export const OwnershipRow = memo(function OwnershipRow(props: OwnershipRowProps): ReactElement {
  const {
    player,
    isCaptain,
    kickoffAt,
    weightDifference,
    netPoints,
    rivalCount,
    countedRivalCount,
  } = props;
  const { t } = useTranslation();
  const { formatSignedPoints } = useFormatters();
  const navigation = useNavigation();
  const isInPlay = kickoffAt === null && !props.isMatchOver;
  const ownership =
    rivalCount === 0
      ? t('leagues.rivals.onlyUser')
      : t('leagues.rivals.ownership', { rivalCount, count: countedRivalCount });
  const result = kickoffAt
    ? t('common.notPlayedYet').toLowerCase()
    : t('leagues.rivals.netPoints', { points: formatSignedPoints(netPoints) });
  return (
    <PlayerRow
      player={player}
      isCaptain={isCaptain}
      accessibilityLabel={[
        player.nickname,
        isCaptain && t('common.captain'),
        ownership,
        result,
        isInPlay && t('leagues.rivals.inPlay'),
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('PlayerDetail', { playerId: player.playerId })}
      detail={
        <View className="flex-row flex-wrap items-center gap-x-2">
          <ProgressBar
            fraction={rivalCount / countedRivalCount}
            color={weightDifference > 0 ? 'positive' : 'negative'}
            height={4}
            className="w-11"
          />
          <Text variant="caption" color="textSecondary" className="shrink">
            {ownership}
          </Text>
        </View>
      }
      trailing={<NetPoints {...props} />}
    />
  );
});
