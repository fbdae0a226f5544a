import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountCard, DeleteAccountRow } from '@/features/auth';
import { BackupSettings } from '@/features/backup';
import { NotificationSettings } from '@/features/notifications';
import {
  Card,
  Logo,
  RowGroup,
  Screen,
  SectionHeading,
  SettingsRow,
  SwitchRow,
  Text,
} from '@/shared/components';
import { selectSettings, settingsChanged, useAppDispatch, useAppSelector } from '@/state';

import appConfig from '../../../../app.json';
import { AppearanceSettings } from './AppearanceSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { ranksWithBench } = useAppSelector(selectSettings);
  return (
    <Screen variant="tab" title={t('common.tabs.settings')}>
      <AccountCard />
      <AppearanceSettings />
      <NotificationSettings />

      <SectionHeading title={t('settings.scoring.title')} />
      <RowGroup>
        <SwitchRow
          icon="swap-vertical"
          title={t('settings.scoring.rankWithBench')}
          caption={t('settings.scoring.rankWithBenchCaption')}
          isOn={ranksWithBench}
          onChange={(isOn) => dispatch(settingsChanged({ ranksWithBench: isOn }))}
        />
      </RowGroup>

      <BackupSettings />

      <SectionHeading title={t('settings.yourData')} />
      <RowGroup>
        <SettingsRow
          icon="lock-closed-outline"
          title={t('settings.privacy.title')}
          caption={t('settings.privacy.caption')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
      <DeleteAccountRow />

      <SectionHeading
        title={t('settings.about')}
        caption={t('settings.version', { version: appConfig.expo.version })}
      />
      <Card className="flex-row items-center gap-3 p-3">
        <Logo size={36} />
        <Text variant="caption" color="textSecondary" className="flex-1">
          {t('common.nonAffiliation')}
        </Text>
      </Card>
    </Screen>
  );
}
