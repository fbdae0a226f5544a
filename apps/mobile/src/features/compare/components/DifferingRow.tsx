import type { DifferingPair, LineupEntry } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CaptainMark,
  PlayerPhoto,
  Text,
  Touchable,
  useLineupEntryLabel,
} from '@/shared/components';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';
import { usePlayerLink, type LineupOwner } from '../hooks/usePlayerLink';
import { EntryPoints } from './EntryPoints';

interface DifferingPlayerProps {
  entry: LineupEntry;
  teamRound: LineupOwner;
  isMirrored?: boolean;
}

function DifferingPlayer({
  entry,
  teamRound,
  isMirrored = false,
}: DifferingPlayerProps): ReactElement {
  const playerLabel = useLineupEntryLabel(entry, { isFinal: teamRound.isFinal });
  const openPlayer = usePlayerLink(entry, teamRound);
  const isNarrow = useIsNarrowLayout();
  const renderName = (className: string): ReactElement => (
    <Text
      variant="label"
      numberOfLines={2}
      className={`${className} ${isMirrored ? 'text-right' : ''}`}
    >
      {entry.player.nickname}
    </Text>
  );
  return (
    <Touchable
      accessibilityLabel={`${teamRound.team.name}: ${playerLabel}`}
      onPress={openPlayer}
      className="min-h-12 grow justify-center py-1.5"
    >
      {isNarrow && renderName('grow')}
      <View
        className={`items-center justify-between gap-1.5 ${isMirrored ? 'flex-row-reverse' : 'flex-row'}`}
      >
        <View className="min-w-6 items-center">
          {entry.isCaptain ? <CaptainMark /> : <PlayerPhoto player={entry.player} size={24} />}
        </View>
        {!isNarrow && renderName('flex-1')}
        <EntryPoints entry={entry} />
      </View>
    </Touchable>
  );
}

interface DifferingRowProps {
  pair: DifferingPair;
  own: LineupOwner;
  opponent: LineupOwner;
}

export function DifferingRow({ pair, own, opponent }: DifferingRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-1 px-2">
      <View className="flex-1">
        {pair.own && <DifferingPlayer entry={pair.own} teamRound={own} />}
      </View>
      <Text
        aria-hidden
        isFitted
        variant="tag"
        color="textTertiary"
        className="w-8 self-center text-center"
      >
        {t(`common.positionAbbreviations.${pair.position}`)}
      </Text>
      <View className="flex-1">
        {pair.opponent && <DifferingPlayer entry={pair.opponent} teamRound={opponent} isMirrored />}
      </View>
    </View>
  );
}
