import type { Team } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Checkbox } from '../ui/Checkbox';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TeamShield } from './TeamShield';

type Indicator = 'add' | 'checkbox' | 'chevron';

function RowIndicator({
  indicator,
  isChecked,
}: {
  indicator: Indicator;
  isChecked: boolean;
}): ReactElement {
  switch (indicator) {
    case 'add':
      return (
        <Icon
          name={isChecked ? 'checkmark-circle' : 'add-circle-outline'}
          size={26}
          color={isChecked ? 'accentText' : 'textSecondary'}
        />
      );
    case 'checkbox':
      return <Checkbox isChecked={isChecked} />;
    case 'chevron':
      return <Icon name="chevron-forward" size={18} color="textTertiary" />;
  }
}

interface TeamOptionRowProps {
  team: Omit<Team, 'teamId'>;
  onPress: () => void;
  indicator?: Indicator;
  isChecked?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function TeamOptionRow({
  team,
  onPress,
  indicator = 'chevron',
  isChecked = false,
  isDisabled = false,
  accessibilityLabel,
}: TeamOptionRowProps): ReactElement {
  const isCheckbox = indicator === 'checkbox';
  return (
    <Touchable
      accessibilityRole={isCheckbox ? 'checkbox' : 'button'}
      accessibilityLabel={accessibilityLabel ?? `${team.name}, ${team.ownerNickname}`}
      aria-checked={isCheckbox ? isChecked : undefined}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-[58px] flex-row items-center gap-3 px-3 py-2"
    >
      <TeamShield url={team.shieldUrl} />
      <View className="flex-1">
        <Text
          variant="rowTitle"
          color={isDisabled ? 'textTertiary' : 'textPrimary'}
          numberOfLines={2}
        >
          {team.name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {team.ownerNickname}
        </Text>
      </View>
      <RowIndicator indicator={indicator} isChecked={isChecked} />
    </Touchable>
  );
}
