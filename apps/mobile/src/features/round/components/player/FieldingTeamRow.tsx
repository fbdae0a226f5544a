import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tag, TeamShield, Text, Touchable, type Tone } from '@/shared/components';
import type { FieldingTeam } from '../../services/playerOwnership';

const ROLE_TONES: Record<FieldingTeam['role'], Tone> = {
  captain: 'accent',
  starter: 'neutral',
  reserve: 'info',
};

export function FieldingTeamRow({
  team,
  role,
  onPress,
}: FieldingTeam & { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const roleName = t(`round.player.roles.${role}`);
  return (
    <Touchable
      accessibilityLabel={`${team.name}, ${roleName}`}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2.5 px-3 py-2"
    >
      <TeamShield url={team.shieldUrl} size={30} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
        <Text variant="rowTitle" numberOfLines={2} className="shrink">
          {team.name}
        </Text>
        <Tag label={roleName} tone={ROLE_TONES[role]} />
      </View>
      <Icon name="chevron-forward" size={18} color="textTertiary" />
    </Touchable>
  );
}
