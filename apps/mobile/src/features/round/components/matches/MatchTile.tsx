import type { Match } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, ClubShirt, Text } from '@/shared/components';
import { useMatchDisplay } from '../../hooks/useMatchDisplay';

const SHIRT_SIZE = 20;

export function MatchTile({ match }: { match: Match }): ReactElement {
  const { homeClub, awayClub, resultText, statusText, accessibilityLabel } = useMatchDisplay(match);
  return (
    <Card accessibilityLabel={accessibilityLabel} className="grow gap-0.5 px-2.5 py-2">
      <View className="flex-row items-center justify-center gap-1">
        <ClubShirt clubAbbreviation={homeClub.abbreviation} size={SHIRT_SIZE} />
        <Text variant="tag">{homeClub.abbreviation}</Text>
        <Text isFitted variant="rowTitle" className="max-w-24 flex-1 text-center">
          {resultText}
        </Text>
        <Text variant="tag">{awayClub.abbreviation}</Text>
        <ClubShirt clubAbbreviation={awayClub.abbreviation} size={SHIRT_SIZE} />
      </View>
      <Text
        variant="caption"
        color={match.isValid ? 'textSecondary' : 'warning'}
        className="text-center"
      >
        {statusText}
      </Text>
    </Card>
  );
}
