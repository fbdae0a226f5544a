import type { Team } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, TeamShield, Text, Touchable } from '@/shared/components';

interface SeedRowProps {
  team: Team;
  seed: number;
  /** The first opponent, once the bracket is full. */
  opponent: Team | undefined;
  isSelected: boolean;
  onPress: () => void;
  onRemove: () => void;
}

export function SeedRow({
  team,
  seed,
  opponent,
  isSelected,
  onPress,
  onRemove,
}: SeedRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, ownerNickname, shieldUrl } = team;
  const caption = opponent
    ? t('knockouts.seeding.opponent', { name: opponent.name })
    : ownerNickname;
  return (
    <View
      className={`flex-row items-center gap-1.5 pr-1.5 ${isSelected ? 'bg-accentSubtle' : 'bg-surface'}`}
    >
      <Touchable
        accessibilityLabel={`${t('knockouts.seeding.rowLabel', { seed, name })}, ${caption}`}
        accessibilityHint={t('knockouts.seeding.swapHint')}
        aria-selected={isSelected}
        onPress={onPress}
        className="min-h-[58px] flex-1 flex-row items-center gap-2.5 py-2 pl-3"
      >
        <Text
          variant="rowTitle"
          color={isSelected ? 'accentText' : 'textSecondary'}
          className="min-w-5 text-center"
        >
          {seed}
        </Text>
        <TeamShield url={shieldUrl} />
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text
            variant="caption"
            color={isSelected ? 'accentText' : 'textSecondary'}
            numberOfLines={1}
          >
            {isSelected ? t('knockouts.seeding.swapPrompt') : caption}
          </Text>
        </View>
        {isSelected && <Icon name="swap-vertical" color="accentText" />}
      </Touchable>
      <IconButton
        variant="plain"
        icon="close"
        accessibilityLabel={t('knockouts.seeding.remove', { name })}
        onPress={onRemove}
      />
    </View>
  );
}
