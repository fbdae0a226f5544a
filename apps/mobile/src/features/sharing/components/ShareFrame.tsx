import { format } from 'date-fns/format';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { FontScalingContext, Logo, Pill, Text, Wordmark } from '@/shared/components';
import { ThemeScope } from '@/shared/styles';
import { selectLastUpdatedAt, useAppSelector } from '@/state';

const MIN_WIDTH_DP = 320;
const MAX_WIDTH_DP = 400;
const GUTTERS_DP = 32;

export interface ShareFrameProps {
  /** Shown beside the logo, such as "Rodada 24". */
  badge: string;
  isFinal: boolean;
  /** The time of partial scores. Default: the last update of the live scores. */
  updatedAt?: string;
  /** Replaces the line that says whether the scores are partial or final. */
  stamp?: string;
  children?: ReactNode;
}

function ResultStamp({ isFinal, updatedAt, stamp }: Omit<ShareFrameProps, 'badge'>): ReactElement {
  const { t } = useTranslation();
  const lastUpdatedAt = useAppSelector((state) => updatedAt ?? selectLastUpdatedAt(state));
  // A date, not "today": the image is read on later days too.
  const partialStamp =
    lastUpdatedAt &&
    t('sharing.partialStamp', { time: format(lastUpdatedAt, t('sharing.stampPattern')) });
  return (
    <Text variant="caption" weight="bold" className="text-center">
      {stamp ?? (isFinal ? t('common.finalPoints') : partialStamp)}
    </Text>
  );
}

/** The frame of every shared image. It ignores the user's theme and font size. */
export function ShareFrame({
  badge,
  children,
  ref,
  ...stampProps
}: ShareFrameProps & { ref: Ref<View> }): ReactElement {
  const { t } = useTranslation();
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(Math.max(windowWidth - GUTTERS_DP, MIN_WIDTH_DP), MAX_WIDTH_DP);
  return (
    <FontScalingContext value={false}>
      {/* The corners are rounded outside the captured view, since chat apps fill transparent pixels. */}
      <ThemeScope
        scheme="dark"
        className="self-center overflow-hidden rounded-liveCard"
        style={{ width }}
      >
        <View ref={ref} collapsable={false} className="gap-3 bg-surface p-3">
          <View className="flex-row items-center gap-2">
            <Logo size={28} />
            <View className="flex-1">
              <Wordmark variant="heading" />
            </View>
            <Pill label={badge} />
          </View>
          {children}
          <View>
            <ResultStamp {...stampProps} />
            <Text variant="caption" color="textSecondary" className="text-center">
              {t('sharing.nonAffiliation')}
            </Text>
          </View>
        </View>
      </ThemeScope>
    </FontScalingContext>
  );
}
