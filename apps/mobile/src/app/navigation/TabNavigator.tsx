import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaguesScreen } from '@/features/leagues';
import { MyTeamScreen } from '@/features/myTeam';
import { NewsScreen } from '@/features/news';
import { PartialsScreen } from '@/features/partials';
import { SettingsScreen } from '@/features/settings';
import { createTabIcon, TabBar } from '@/shared/components';
import type { TabParams } from './routeParams';

const Tab = createBottomTabNavigator<TabParams>();

/** `freezeOnBlur` stays off: with two frozen tabs, React 19.2 can retry them in an endless loop. */
export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Partials"
        component={PartialsScreen}
        options={{ title: t('common.tabs.partials'), tabBarIcon: createTabIcon('speedometer') }}
      />
      <Tab.Screen
        name="Leagues"
        component={LeaguesScreen}
        options={{ title: t('common.tabs.leagues'), tabBarIcon: createTabIcon('trophy') }}
      />
      <Tab.Screen
        name="MyTeam"
        component={MyTeamScreen}
        options={{ title: t('common.tabs.myTeam'), tabBarIcon: createTabIcon('shirt') }}
      />
      <Tab.Screen
        name="News"
        component={NewsScreen}
        options={{ title: t('common.tabs.news'), tabBarIcon: createTabIcon('newspaper') }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('common.tabs.settings'), tabBarIcon: createTabIcon('settings') }}
      />
    </Tab.Navigator>
  );
}
