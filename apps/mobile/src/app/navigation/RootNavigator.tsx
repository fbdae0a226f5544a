import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SignInScreen, WebSignInScreen } from '@/features/auth';
import { CompareScreen } from '@/features/compare';
import { BracketScreen, BracketShareScreen, KnockoutCreatorScreen } from '@/features/knockouts';
import { GroupDetailScreen, LeagueDetailScreen, StandingsShareScreen } from '@/features/leagues';
import { LineupEditorScreen, PlayerPickerScreen } from '@/features/lineup';
import { PlayerDetailScreen, RoundScreen } from '@/features/round';
import { PrivacyScreen } from '@/features/settings';
import { TeamShareScreen } from '@/features/sharing';
import { TeamDetailScreen, TeamSearchScreen } from '@/features/teams';
import { useNavigationTheme } from '@/shared/styles';
import { AppEffects } from '../AppEffects';
import type { StackParams } from './routeParams';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="TeamSearch" component={TeamSearchScreen} />
        <Stack.Screen name="TeamDetail" component={TeamDetailScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Round" component={RoundScreen} />
        <Stack.Screen name="LeagueDetail" component={LeagueDetailScreen} />
        <Stack.Screen name="GroupDetail" component={GroupDetailScreen} />
        <Stack.Screen name="KnockoutCreator" component={KnockoutCreatorScreen} />
        <Stack.Screen name="Bracket" component={BracketScreen} />
        <Stack.Screen name="LineupEditor" component={LineupEditorScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        {/* Cards, not native modals: on iOS a modal would cover toasts and later screens. */}
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="WebSignIn" component={WebSignInScreen} />
          <Stack.Screen name="PlayerPicker" component={PlayerPickerScreen} />
          <Stack.Screen name="TeamShare" component={TeamShareScreen} />
          <Stack.Screen name="StandingsShare" component={StandingsShareScreen} />
          <Stack.Screen name="BracketShare" component={BracketShareScreen} />
        </Stack.Group>
        <Stack.Screen
          name="PlayerDetail"
          component={PlayerDetailScreen}
          options={{ presentation: 'transparentModal', animation: 'fade' }}
        />
      </Stack.Navigator>
      <AppEffects />
    </NavigationContainer>
  );
}
