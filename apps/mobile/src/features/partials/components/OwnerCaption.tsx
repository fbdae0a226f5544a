import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/shared/components';

interface OwnerCaptionProps {
  nickname: string;
  isOwnTeam: boolean;
  isNarrow: boolean;
}

export function OwnerCaption({ nickname, isOwnTeam, isNarrow }: OwnerCaptionProps): ReactElement {
  const { t } = useTranslation();
  const showsNickname = !isOwnTeam || !isNarrow;
  return (
    <View className="min-h-[18px] min-w-12 flex-1 flex-row items-center gap-1">
      {showsNickname && (
        <Text variant="caption" color="textSecondary" numberOfLines={1} className="shrink">
          {isOwnTeam ? `${nickname} ·` : nickname}
        </Text>
      )}
      {isOwnTeam && (
        <Text variant="caption" weight="bold" color="accentText" className="shrink-0">
          {t('common.you')}
        </Text>
      )}
    </View>
  );
}
