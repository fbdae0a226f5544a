import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const DISC_CLASS_NAME = 'h-[18px] w-[18px] items-center justify-center rounded-pill';

export function CaptainMark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className={`${DISC_CLASS_NAME} bg-accent`}>
      <Text variant="tag" weight="black" color="onAccent" allowFontScaling={false}>
        {t('common.captainInitial')}
      </Text>
    </View>
  );
}

export function LuxuryReserveMark(): ReactElement {
  return (
    <View className={`${DISC_CLASS_NAME} bg-info`}>
      <Icon name="star" size={11} color="surface" />
    </View>
  );
}
