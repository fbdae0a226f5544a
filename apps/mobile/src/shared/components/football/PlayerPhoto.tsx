import type { Player } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useClubAbbreviation } from './ClubsContext';
import { ClubShirt } from './ClubShirt';
import { RemoteImage } from './RemoteImage';

const SHIRT_SCALE = 0.78;

interface PlayerPhotoProps {
  player: Pick<Player, 'photoUrl' | 'clubId'>;
  size?: number;
}

export function PlayerPhoto({ player, size = 36 }: PlayerPhotoProps): ReactElement {
  const clubAbbreviation = useClubAbbreviation(player.clubId);
  return (
    <View className="overflow-hidden rounded-control bg-surfaceRaised">
      <RemoteImage
        url={player.photoUrl}
        size={size}
        fallback={<ClubShirt clubAbbreviation={clubAbbreviation} size={size * SHIRT_SCALE} />}
      />
    </View>
  );
}
