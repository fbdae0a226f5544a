import { StackActions, useNavigation } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, ClubsContext, RowGroup, SheetPanel } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/screenProps';
import { usePlayerDetail } from '../hooks/usePlayerDetail';
import type { FieldingTeam } from '../services/playerOwnership';
import { FieldingTeamRow } from './player/FieldingTeamRow';
import { PlayerSummary } from './player/PlayerSummary';

/** Up to this many teams the sheet fits its content; past it, the rows are virtualized. */
const MAX_INLINE_TEAM_COUNT = 12;

export function PlayerDetailScreen({
  route: { params },
}: ScreenProps<'PlayerDetail'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clubsById = use(ClubsContext);
  const detail = usePlayerDetail(params);
  const { player, round, fieldingTeams } = detail;
  const isInline = fieldingTeams.length <= MAX_INLINE_TEAM_COUNT;
  const subtitleParts = [
    player && t(`common.positions.${player.position}`),
    player && clubsById.get(player.clubId)?.name,
    round !== null && t('common.round', { round }),
  ];

  function renderTeam({ team, role }: FieldingTeam): ReactElement {
    const openTeam = (): void =>
      navigation.dispatch(
        StackActions.replace('TeamDetail', { teamId: team.teamId, round: params.round }),
      );
    return <FieldingTeamRow key={team.teamId} team={team} role={role} onPress={openTeam} />;
  }

  return (
    <SheetPanel
      title={player?.nickname ?? t('round.player.title')}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      isScrollable={isInline}
      onClose={() => navigation.goBack()}
    >
      {isInline ? (
        <>
          <PlayerSummary detail={detail} />
          {fieldingTeams.length > 0 && <RowGroup>{fieldingTeams.map(renderTeam)}</RowGroup>}
        </>
      ) : (
        <CardList
          data={fieldingTeams}
          getKey={({ team }) => String(team.teamId)}
          renderRow={renderTeam}
          header={<PlayerSummary detail={detail} />}
        />
      )}
    </SheetPanel>
  );
}
