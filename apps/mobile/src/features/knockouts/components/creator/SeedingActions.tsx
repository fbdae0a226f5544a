import { seedByChampionshipPoints, seedByDraw, type Team } from '@parciometro/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, InlineError, Text } from '@/shared/components';
import { loadTeamRounds, selectScoredRound, useAppDispatch, useAppSelector } from '@/state';

interface SeedingActionsProps {
  /** A getter, because the selection can change while the championship points load. */
  getTeams: () => Team[];
  onChange: (teams: Team[]) => void;
}

export function SeedingActions({ getTeams, onChange }: SeedingActionsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const scoredRound = useAppSelector(selectScoredRound);
  const [status, setStatus] = useState<'idle' | 'loading' | 'failed'>('idle');

  async function seedByPoints(round: number): Promise<void> {
    setStatus('loading');
    const teamIds = getTeams().map(({ teamId }) => teamId);
    const teamRounds = await dispatch(loadTeamRounds({ teamIds, round }));
    const isComplete = teamRounds.length === teamIds.length;
    setStatus(isComplete ? 'idle' : 'failed');
    if (isComplete) onChange(seedByChampionshipPoints(getTeams(), teamRounds));
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {scoredRound !== null && (
          <Button
            isCompact
            variant="secondary"
            icon="podium-outline"
            label={t('knockouts.seeding.byPoints')}
            isBusy={status === 'loading'}
            onPress={() => void seedByPoints(scoredRound)}
            className="max-w-full grow"
          />
        )}
        <Button
          isCompact
          variant="secondary"
          icon="shuffle"
          label={t('knockouts.seeding.byDraw')}
          onPress={() => onChange(seedByDraw(getTeams(), Math.random))}
          className="max-w-full grow"
        />
      </View>
      {status === 'failed' && <InlineError message={t('knockouts.seeding.pointsFailed')} />}
      <Text variant="caption" color="textSecondary">
        {t('knockouts.seeding.swapHint')}
      </Text>
    </>
  );
}
