import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/platform/ServicesContext';
import {
  RowGroup,
  SectionHeading,
  SegmentedControl,
  SettingsRow,
  SwitchRow,
} from '@/shared/components';
import {
  selectIsPushEnabled,
  selectSettings,
  settingsChanged,
  settingsStateSchema,
  useAppDispatch,
  useAppSelector,
} from '@/state';
import { useAlertToggles } from '../hooks/useAlertToggles';
import { logFailure } from '../services/logFailure';

const LEAD_TIMES_MIN = [...settingsStateSchema.shape.marketLeadMin.values];

function LeadTimeControl(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { marketLeadMin } = useAppSelector(selectSettings);
  return (
    <SegmentedControl
      accessibilityLabel={t('notifications.market.leadTime')}
      options={LEAD_TIMES_MIN.map((value) => ({
        value,
        label: t('notifications.market.leadOption', { leadMin: value }),
      }))}
      value={marketLeadMin}
      onChange={(value) => dispatch(settingsChanged({ marketLeadMin: value }))}
    />
  );
}

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const { openExactAlarmSettings } = useServices().pushGateway;
  const { marketAlert, goalAlerts } = useAppSelector(selectSettings);
  const isForegroundOnly = useAppSelector(selectIsPushEnabled) === false && goalAlerts;
  const { isBlocked, changeToggle } = useAlertToggles();
  const blockedProps =
    isBlocked &&
    ({ isOn: false, caption: t('notifications.blocked'), captionColor: 'warning' } as const);

  return (
    <>
      <SectionHeading title={t('notifications.title')} />
      <RowGroup>
        <SwitchRow
          icon="alarm-outline"
          title={t('notifications.market.title')}
          caption={t('notifications.market.caption')}
          isOn={marketAlert}
          onChange={(isOn) => changeToggle('marketAlert', isOn)}
          {...blockedProps}
        >
          <LeadTimeControl />
        </SwitchRow>
        {marketAlert && !isBlocked && openExactAlarmSettings && (
          <SettingsRow
            icon="timer-outline"
            title={t('notifications.exactAlarm.title')}
            caption={t('notifications.exactAlarm.caption')}
            onPress={() => void openExactAlarmSettings().catch(logFailure)}
          />
        )}
        <SwitchRow
          icon="football-outline"
          title={t('notifications.goals.title')}
          caption={t(
            isForegroundOnly ? 'notifications.goals.foregroundOnly' : 'notifications.goals.caption',
          )}
          isOn={goalAlerts}
          onChange={(isOn) => changeToggle('goalAlerts', isOn)}
          {...blockedProps}
        />
      </RowGroup>
    </>
  );
}
