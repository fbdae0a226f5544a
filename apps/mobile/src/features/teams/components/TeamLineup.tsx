import { buildLineupBreakdown, type ScoringContext, type TeamRound } from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ViewTabs } from '@/shared/components';

import { LineupList } from './LineupList';
import { LineupPitch } from './LineupPitch';

const VIEWS = ['list', 'pitch'] as const;

export function TeamLineup({
  teamRound,
  context,
}: {
  teamRound: TeamRound;
  context: ScoringContext;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const { teamId, round, isFinal } = teamRound;
  const viewProps = {
    breakdown: buildLineupBreakdown(teamRound, context),
    isFinal,
    onPressPlayer: (playerId: number): void =>
      navigation.navigate('PlayerDetail', { playerId, round, teamId }),
  };
  return (
    <>
      <ViewTabs
        options={VIEWS.map((value) => ({ value, label: t(`teams.detail.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'list' ? (
        <LineupList {...viewProps} captainFactor={context.captainFactor} />
      ) : (
        <LineupPitch {...viewProps} />
      )}
    </>
  );
}
