import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconTile, Screen, Text } from '@/shared/components';

const TOPICS = [
  { name: 'phone', icon: 'phone-portrait-outline' },
  { name: 'account', icon: 'key-outline' },
  { name: 'alerts', icon: 'notifications-outline' },
  { name: 'server', icon: 'server-outline' },
  { name: 'thirdParties', icon: 'globe-outline' },
  { name: 'deletion', icon: 'trash-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')} subtitle={t('settings.privacy.caption')}>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name} className="gap-2 p-4">
          <View className="flex-row items-center gap-3">
            <IconTile icon={icon} />
            <Text accessibilityRole="header" variant="rowTitle" className="flex-1">
              {t(`settings.privacy.${name}.title`)}
            </Text>
          </View>
          <Text color="textSecondary">{t(`settings.privacy.${name}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
