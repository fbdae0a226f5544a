import type { ReactElement } from 'react';

import { AccessibleGroup, type AccessibleGroupProps } from './AccessibleGroup';

export function Card({ className = '', ...groupProps }: AccessibleGroupProps): ReactElement {
  return (
    <AccessibleGroup
      {...groupProps}
      className={`overflow-hidden rounded-card border border-divider bg-surface ${className}`}
    />
  );
}

export function LiveCard({
  isLive,
  className = '',
  ...groupProps
}: AccessibleGroupProps & { isLive: boolean }): ReactElement {
  return (
    <AccessibleGroup
      {...groupProps}
      className={`rounded-liveCard border bg-surface p-4 ${isLive ? 'border-accentBorder' : 'border-divider'} ${className}`}
    />
  );
}
