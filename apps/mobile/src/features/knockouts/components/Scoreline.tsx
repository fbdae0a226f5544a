import type { ReactElement } from 'react';
import { Text, TextSpan } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import type { TextVariant } from '@/shared/styles';
import type { MatchSide, MatchView } from '../hooks/useMatchView';

interface ScorelineProps {
  view: MatchView;
  variant: TextVariant;
  className?: string;
}

export function Scoreline({
  view: { home, away, leader },
  ...textProps
}: ScorelineProps): ReactElement {
  const { formatPoints } = useFormatters();
  const renderPoints = (side: MatchSide): ReactElement => (
    <TextSpan color={side === leader ? 'accentText' : 'textPrimary'}>
      {formatPoints(side.points)}
    </TextSpan>
  );
  return (
    <Text isFitted {...textProps}>
      {renderPoints(home)}
      <TextSpan color="textTertiary" weight="regular">
        {' × '}
      </TextSpan>
      {renderPoints(away)}
    </Text>
  );
}
