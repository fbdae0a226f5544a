import type { RoundEvent, RoundEventType } from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ClubsContext,
  IconTile,
  SignedChange,
  Text,
  TextSpan,
  Touchable,
  type IconName,
  type Tone,
} from '@/shared/components';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { useFormatters } from '@/shared/i18n';
import { useOwnershipText } from '../../hooks/useOwnershipText';
import type { Ownership } from '../../services/playerOwnership';

const EVENT_ICONS: Record<RoundEventType, { icon: IconName; tone: Tone }> = {
  goal: { icon: 'football', tone: 'accent' },
  annulledGoal: { icon: 'ban', tone: 'negative' },
  assist: { icon: 'footsteps', tone: 'accent' },
  yellowCard: { icon: 'tablet-portrait', tone: 'warning' },
  redCard: { icon: 'tablet-portrait', tone: 'negative' },
  penaltyWon: { icon: 'radio-button-on', tone: 'accent' },
  penaltyCommitted: { icon: 'radio-button-on', tone: 'negative' },
  penaltySaved: { icon: 'hand-left', tone: 'accent' },
  penaltyMissed: { icon: 'close-circle', tone: 'negative' },
  ownGoal: { icon: 'football', tone: 'negative' },
  cleanSheetLost: { icon: 'shield-half', tone: 'negative' },
};

interface EventRowProps extends Ownership {
  event: RoundEvent;
}

export const EventRow = memo(function EventRow({
  event,
  ...ownership
}: EventRowProps): ReactElement {
  const { type, playerId, playerName, round, minute, points } = event;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSignedPoints, formatTimeOrWeekday, formatPastTime } = useFormatters();
  const hasLargeText = useHasLargeText();
  const club = use(ClubsContext).get(event.clubId);
  const ownershipText = useOwnershipText(ownership);
  const title = t(`round.events.types.${type}`, { name: playerName });
  const caption = [club?.abbreviation, minute !== null && `${minute}’`].filter(Boolean).join(' · ');
  const labelParts = [
    title,
    club?.name,
    minute !== null && t('round.events.minuteLabel', { minute }),
    t('common.pointsLabel', { points: formatSignedPoints(points) }),
    ownershipText,
    formatPastTime(event.at),
  ];
  const description = (
    <>
      <Text variant="rowTitle">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {caption}
        {caption !== '' && ownershipText !== null && ' · '}
        <TextSpan color={ownership.isInOwnTeam ? 'accentText' : 'textPrimary'} weight="semibold">
          {ownershipText}
        </TextSpan>
      </Text>
    </>
  );

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('PlayerDetail', { playerId, round })}
      className="min-h-[54px] justify-center px-3 py-1.5"
    >
      <View className="flex-row items-center gap-2.5">
        <Text variant="caption" color="textTertiary" className="min-w-9">
          {formatTimeOrWeekday(event.at)}
        </Text>
        <IconTile {...EVENT_ICONS[type]} size={32} isRound />
        <View className="flex-1">{!hasLargeText && description}</View>
        <SignedChange value={points} />
      </View>
      {hasLargeText && description}
    </Touchable>
  );
});
