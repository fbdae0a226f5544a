import type { KnockoutLeague } from '@parciometro/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SharePreview } from '@/features/sharing';
import { ViewTabs } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/screenProps';
import { selectKnockout, selectStaleness, useAppSelector } from '@/state';
import { useBracket } from '../hooks/useBracket';
import { useLiveScores } from '../hooks/useLiveScores';
import { BracketImage } from './bracket/BracketImage';
import { StageChips } from './bracket/StageChips';
import { BRACKET_HALVES, isStageSplit, type BracketHalf } from './bracket/StageGrid';
import { MissingKnockoutScreen } from './MissingKnockoutScreen';

function BracketPreview({ knockout }: { knockout: KnockoutLeague }): ReactElement {
  const { t } = useTranslation();
  const bracket = useBracket(knockout);
  const liveScores = useLiveScores(bracket, knockout.matches);
  const staleness = useAppSelector(selectStaleness);
  const [stage, setStage] = useState(bracket.currentStage);
  const [half, setHalf] = useState<BracketHalf>('upperHalf');
  const nextRound = knockout.startRound + bracket.currentStage;
  const isBetweenStages = bracket.liveStage === null && !bracket.champion;

  const halfOptions = BRACKET_HALVES.map((value) => ({
    value,
    label: t(`knockouts.bracket.${value}`),
  }));
  const toolbar = (
    <>
      <StageChips bracket={bracket} selectedStage={stage} onSelect={setStage} />
      {isStageSplit(bracket, stage) && (
        <ViewTabs options={halfOptions} value={half} onChange={setHalf} />
      )}
    </>
  );

  return (
    <SharePreview
      badge={t('common.round', { round: knockout.startRound + stage })}
      isFinal={bracket.liveStage === null}
      stamp={isBetweenStages ? t('knockouts.nextStage', { round: nextRound }) : undefined}
      isLoading={liveScores.isLoading && !staleness}
      toolbar={toolbar}
    >
      <BracketImage bracket={bracket} stage={stage} half={half} liveScores={liveScores} />
    </SharePreview>
  );
}

export function BracketShareScreen({ route }: ScreenProps<'BracketShare'>): ReactElement {
  const knockout = useAppSelector((state) => selectKnockout(state, route.params.knockoutId));
  return knockout ? <BracketPreview knockout={knockout} /> : <MissingKnockoutScreen />;
}
