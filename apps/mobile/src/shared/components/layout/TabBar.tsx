import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '../../styles/colors';
import { CONSTRAINED_FONT_SCALE } from '../../styles/typography';
import { playHaptic } from '../../utils/haptics';
import { Icon } from '../ui/Icon';
import { TAB_LIST_ROLE } from '../ui/selection';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICON_SIZE_DP = 24;

type TabIconName = 'speedometer' | 'trophy' | 'shirt' | 'newspaper' | 'settings';

function getTabColor(isSelected: boolean): 'accentText' | 'textTertiary' {
  return isSelected ? 'accentText' : 'textTertiary';
}

export function createTabIcon(
  name: TabIconName,
): (props: { focused: boolean; size: number }) => ReactElement {
  return function TabIcon({ focused, size }): ReactElement {
    return (
      <Icon name={focused ? name : `${name}-outline`} size={size} color={getTabColor(focused)} />
    );
  };
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      accessibilityRole={TAB_LIST_ROLE}
      className="flex-row border-t border-divider bg-tabBar"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, routeIndex) => {
        const options = descriptors[route.key]?.options;
        const label = options?.title ?? route.name;
        const isSelected = routeIndex === state.index;
        const color = getTabColor(isSelected);
        return (
          <Touchable
            key={route.key}
            accessibilityRole="tab"
            accessibilityLabel={label}
            aria-selected={isSelected}
            onPress={() => {
              playHaptic('selection');
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
            className="min-h-14 flex-1 items-center justify-center gap-0.5 px-0.5"
          >
            {options?.tabBarIcon?.({
              focused: isSelected,
              color: colors[color],
              size: ICON_SIZE_DP,
            })}
            <Text
              isFitted
              variant="tag"
              weight={isSelected ? 'bold' : 'semibold'}
              color={color}
              maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
