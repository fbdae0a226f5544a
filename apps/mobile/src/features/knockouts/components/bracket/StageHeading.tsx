import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/shared/components';
import type { LiveScores } from '../../hooks/useLiveScores';
import { getStageNameKey, type Bracket } from '../../services/bracket';

export interface StageProps {
  bracket: Bracket;
  stage: number;
  liveScores: LiveScores;
}

/** Always one line, so that the columns below the headings stay level. */
export function StageHeading({ bracket, stage, liveScores }: StageProps): ReactElement {
  const { t } = useTranslation();
  const isLive = stage === bracket.liveStage && liveScores.isLive;
  const round = bracket.knockout.startRound + stage;
  return (
    <Text
      isFitted
      accessibilityRole="header"
      variant="overline"
      color={isLive ? 'accentText' : 'textSecondary'}
    >
      {`${t(getStageNameKey(bracket, stage))} · ${t('common.round', { round })}`}
    </Text>
  );
}
