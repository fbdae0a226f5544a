import type { Match } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Pill, Text } from '@/shared/components';
import { useRemainingMs } from '@/shared/hooks/useRemainingMs';
import { useFormatters } from '@/shared/i18n';
import { selectIsOnline, selectIsStreamConnected, selectNextPollAt, useAppSelector } from '@/state';

export function DeadlineCountdown({ closesAt }: { closesAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatCountdown } = useFormatters();
  const remainingMs = useRemainingMs(Date.parse(closesAt));
  return (
    <Pill
      icon="time-outline"
      label={remainingMs > 0 ? formatCountdown(remainingMs) : t('partials.header.closing')}
    />
  );
}

function CountdownCaption({
  target,
  targetMs,
}: {
  target: 'nextPoll' | 'nextMatch';
  targetMs: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatShortCountdown } = useFormatters();
  const remainingMs = useRemainingMs(targetMs);
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="time-outline" size={13} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {remainingMs > 0
          ? t(`partials.header.${target}.pending`, { duration: formatShortCountdown(remainingMs) })
          : t(`partials.header.${target}.due`)}
      </Text>
    </View>
  );
}

/** Counts down to the next poll, or to the next kick-off while the stream delivers the scores. */
export function NextUpdateCountdown({
  matches,
}: {
  matches: readonly Match[];
}): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  const isStreamConnected = useAppSelector(selectIsStreamConnected);
  const nextPollAtMs = useAppSelector(selectNextPollAt);
  if (!isOnline) {
    return null;
  }
  if (!isStreamConnected && nextPollAtMs !== null) {
    return <CountdownCaption key={nextPollAtMs} target="nextPoll" targetMs={nextPollAtMs} />;
  }
  const kickoffTimesMs = matches
    .filter(({ status }) => status === 'scheduled')
    .map(({ kickoffAt }) => Date.parse(kickoffAt));
  return kickoffTimesMs.length > 0 ? (
    <CountdownCaption target="nextMatch" targetMs={Math.min(...kickoffTimesMs)} />
  ) : null;
}
