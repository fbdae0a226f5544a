import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup, SectionHeading } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { useGetScoreCorrectionsQuery } from '../api/correctionsApi';
import { CorrectionRow } from './CorrectionRow';

/** More rows would push the lineup off the screen. */
const COLLAPSED_ROW_COUNT = 4;

/** Why the official total of a final round differs from its last partial. Empty if it does not. */
export function ScoreCorrectionsCard({
  teamId,
  round,
}: {
  teamId: number;
  round: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatPoints } = useFormatters();
  const { currentData } = useGetScoreCorrectionsQuery({ teamId, round });
  const [isExpanded, setIsExpanded] = useState(false);
  if (!currentData || currentData.corrections.length === 0) return null;

  const { partialPoints, finalPoints, corrections, players } = currentData;
  const visibleCorrections = isExpanded ? corrections : corrections.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <SectionHeading
        title={t('corrections.title')}
        caption={t('corrections.summary', {
          partialPoints: formatPoints(partialPoints),
          finalPoints: formatPoints(finalPoints),
        })}
      />
      <RowGroup>
        {visibleCorrections.map((correction, correctionIndex) => (
          <CorrectionRow key={correctionIndex} correction={correction} players={players} />
        ))}
        {visibleCorrections.length < corrections.length && (
          <Button
            variant="text"
            label={t('corrections.showAll', { correctionCount: corrections.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}
