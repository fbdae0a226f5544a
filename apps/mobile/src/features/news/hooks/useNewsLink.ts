import type { NewsItem } from '@parciometro/domain';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/platform/ServicesContext';
import { useToast } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { useFormatters } from '@/shared/i18n';
import { useThemeColors } from '@/shared/styles';

interface NewsLink {
  timeText: string;
  accessibilityLabel: string;
  onPress: () => void;
}

function useTimeText(publishedAt: string): string {
  const { t } = useTranslation();
  const { formatInlineDayAndTime } = useFormatters();
  const ageMs = useNow(millisecondsInMinute) - Date.parse(publishedAt);
  if (ageMs < millisecondsInMinute) return t('news.justNow');
  if (ageMs >= millisecondsInDay) return formatInlineDayAndTime(publishedAt);
  return ageMs < millisecondsInHour
    ? t('news.minutesAgo', { minuteCount: Math.floor(ageMs / millisecondsInMinute) })
    : t('news.hoursAgo', { hourCount: Math.floor(ageMs / millisecondsInHour) });
}

export function useNewsLink({ title, source, publishedAt, url }: NewsItem): NewsLink {
  const { t } = useTranslation();
  const { inAppBrowser } = useServices();
  const colors = useThemeColors();
  const showToast = useToast();
  const timeText = useTimeText(publishedAt);

  function openArticle(): void {
    inAppBrowser
      .openPage(url, { toolbarColor: colors.surface, controlsColor: colors.accentText })
      .catch(() => showToast({ message: t('news.openFailed'), tone: 'negative' }));
  }

  return { timeText, accessibilityLabel: `${title}, ${source}, ${timeText}`, onPress: openArticle };
}
