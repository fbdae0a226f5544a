import type { Availability } from '@parciometro/domain';
import type { IconName, Tone } from '@/shared/components';

export const AVAILABILITY_STYLES: Record<Availability, { tone: Tone; icon?: IconName }> = {
  probable: { tone: 'positive' },
  doubtful: { tone: 'warning', icon: 'help-circle-outline' },
  suspended: { tone: 'negative', icon: 'ban-outline' },
  injured: { tone: 'negative', icon: 'medkit-outline' },
  unlikely: { tone: 'neutral', icon: 'remove-circle-outline' },
};
