import type { Team } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, TeamShield, Text } from '@/shared/components';

export function ChampionCard({
  champion,
  season,
}: {
  champion: Team;
  season: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      accessibilityLabel={t('knockouts.championLabel', { name: champion.name })}
      className="flex-row items-center gap-3 rounded-liveCard border border-accentBorder bg-accentSubtle p-4"
    >
      <TeamShield url={champion.shieldUrl} size={56} />
      <View className="flex-1">
        <Text variant="overline" color="accentText">
          {t('knockouts.championOf', { season })}
        </Text>
        <Text variant="title" numberOfLines={2}>
          {champion.name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {champion.ownerNickname}
        </Text>
      </View>
      <Icon name="trophy" size={32} color="accentText" />
    </View>
  );
}
