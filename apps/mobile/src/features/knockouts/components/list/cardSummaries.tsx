import type { Team } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, TeamShield, Text } from '@/shared/components';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import type { MatchView } from '../../hooks/useMatchView';
import { Scoreline } from '../Scoreline';

const SHIELD_SIZE_DP = 20;
const ROW_CLASS_NAME = 'min-h-11 flex-row items-center gap-1.5 border-t border-divider px-3 py-1.5';

export function MatchSummary({ view }: { view: MatchView }): ReactElement {
  const { home, away } = view;
  const hasLargeText = useHasLargeText();
  if (hasLargeText) {
    return (
      <View className="border-t border-divider px-3 py-1.5">
        <Text variant="caption">{`${home.name} × ${away.name}`}</Text>
        <Scoreline view={view} variant="rowTitle" />
      </View>
    );
  }
  return (
    <View className={ROW_CLASS_NAME}>
      <TeamShield url={home.team?.shieldUrl ?? null} size={SHIELD_SIZE_DP} />
      <Text variant="caption" numberOfLines={2} className="flex-1">
        {home.name}
      </Text>
      <Scoreline view={view} variant="rowTitle" className="max-w-[45%]" />
      <Text variant="caption" numberOfLines={2} className="flex-1 text-right">
        {away.name}
      </Text>
      <TeamShield url={away.team?.shieldUrl ?? null} size={SHIELD_SIZE_DP} />
    </View>
  );
}

export function ChampionSummary({
  champion,
  season,
}: {
  champion: Team;
  season: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={ROW_CLASS_NAME}>
      <TeamShield url={champion.shieldUrl} size={SHIELD_SIZE_DP} />
      <Text variant="caption" weight="bold" numberOfLines={2} className="flex-1">
        {champion.name}
      </Text>
      <Icon name="trophy" size={14} color="accentText" />
      <Text variant="caption" weight="bold" color="accentText">
        {t('knockouts.championOf', { season })}
      </Text>
    </View>
  );
}
