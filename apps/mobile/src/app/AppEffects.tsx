import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useKnockoutResults } from '@/features/knockouts';
import { useNotifications } from '@/features/notifications';
import { useServices } from '@/platform/ServicesContext';
import { useToast } from '@/shared/components';
import {
  openStore,
  selectStorageFailure,
  sessionExpired,
  useActionListener,
  useAppSelector,
  useDeviceStatus,
  useLiveUpdates,
} from '@/state';

function useStorageFailureToast(): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const failure = useAppSelector(selectStorageFailure);
  useEffect(() => {
    if (failure) showToast({ message: t(`app.storage.${failure}`), tone: 'negative' });
  }, [failure, showToast, t]);
}

/** Work that runs whichever screen is open. As a leaf, it renders no screen again. */
export function AppEffects(): null {
  const navigation = useNavigation();
  useDeviceStatus(openStore(useServices()).persistor);
  useLiveUpdates();
  useNotifications();
  useKnockoutResults();
  useStorageFailureToast();
  useActionListener(sessionExpired, () => navigation.navigate('SignIn'));
  return null;
}
