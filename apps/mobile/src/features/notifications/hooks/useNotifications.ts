import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { AlertTarget } from '@/platform/pushGateway';
import { useServices } from '@/platform/ServicesContext';
import { selectIsInForeground, selectIsSignedIn, useAppSelector } from '@/state';
import { useGetPermissionQuery } from '../api/permissionApi';
import { logFailure } from '../services/logFailure';
import { useDeviceRegistration } from './useDeviceRegistration';
import { useGoalAlerts } from './useGoalAlerts';
import { useMarketAlert } from './useMarketAlert';

/** Undefined until read. It is read again on each return, which may be from the system settings. */
function useIsPermitted(): boolean | undefined {
  const { data: permission, refetch } = useGetPermissionQuery();
  const isInForeground = useAppSelector(selectIsInForeground);
  useEffect(() => {
    if (isInForeground) void refetch();
  }, [isInForeground, refetch]);
  return permission && permission === 'granted';
}

function useChannels(): void {
  const { t } = useTranslation();
  const { pushGateway } = useServices();
  const market = t('notifications.market.title');
  const goal = t('notifications.goals.title');
  useEffect(() => {
    pushGateway.configureChannels({ market, goal }).catch(logFailure);
  }, [pushGateway, market, goal]);
}

function useAlertTaps(): void {
  const navigation = useNavigation();
  const { pushGateway } = useServices();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const openTarget = useEffectEvent((target: AlertTarget) => {
    if (target.kind === 'goal') navigation.navigate('TeamDetail', { teamId: target.teamId });
    else if (isSignedIn) navigation.navigate('LineupEditor');
  });
  useEffect(() => pushGateway.onTap((target) => openTarget(target)), [pushGateway]);
}

/** Call it once, inside the NavigationContainer and after its navigator. */
export function useNotifications(): void {
  const isPermitted = useIsPermitted();
  useChannels();
  useMarketAlert(isPermitted);
  useGoalAlerts();
  useDeviceRegistration(isPermitted);
  useAlertTaps();
}
