import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, SectionHeading } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { useGetScoreCorrectionsQuery } from '../api/correctionsApi';
import { CorrectionRow } from './CorrectionRow';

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
  if (!currentData || currentData.corrections.length === 0) return null;

  const { partialPoints, finalPoints, corrections, players } = currentData;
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
        {corrections.map((correction, correctionIndex) => (
          <CorrectionRow key={correctionIndex} correction={correction} players={players} />
        ))}
      </RowGroup>
    </>
  );
}
