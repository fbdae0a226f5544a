import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ApiError } from '../../api/apiError';
import type { Staleness } from '../../api/staleness';
import { ErrorState } from '../feedback/ErrorState';
import { LastUpdatedBanner } from '../feedback/LastUpdatedBanner';
import { SkeletonRows } from '../feedback/Skeleton';
import { ToastOutlet } from '../feedback/ToastOutlet';
import { KeyboardSafeView } from './KeyboardSafeView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

const DEFAULT_SKELETON_ROW_COUNT = 8;

interface ScreenBodyProps {
  /** Replaces the children with `skeleton`. Set it only when nothing is cached. */
  isLoading?: boolean;
  skeleton?: ReactNode;
  /** Replaces the children with the error layout. Set it only when nothing is cached. */
  error?: ApiError | null;
  onRetry?: () => unknown;
  onRefresh?: () => unknown;
  /** False gives a body without padding, for content that scrolls by itself. */
  isScrollable?: boolean;
  children?: ReactNode;
}

function ScreenBody({
  isLoading = false,
  skeleton,
  error,
  onRetry,
  onRefresh,
  isScrollable = true,
  children,
}: ScreenBodyProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  if (isLoading && !error) {
    return (
      <View className="flex-1 gap-3 overflow-hidden px-4">
        {skeleton ?? <SkeletonRows rowCount={DEFAULT_SKELETON_ROW_COUNT} />}
      </View>
    );
  }
  if (!isScrollable && !error) {
    return <View className="flex-1">{children}</View>;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerClassName="grow gap-3 px-4 pb-4"
    >
      {error ? <ErrorState error={error} onRetry={onRetry ?? onRefresh} /> : children}
    </ScrollView>
  );
}

interface ScreenProps extends ScreenHeaderProps, ScreenBodyProps {
  /** Fixed below the header, and visible in every state. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  staleness?: Staleness | null;
}

export function Screen({
  title,
  subtitle,
  variant,
  onBack,
  actions,
  toolbar,
  footer,
  staleness,
  ...bodyProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  // On a tab root, the tab bar reserves the bottom inset.
  const paddingBottom = variant === 'tab' ? 0 : insets.bottom;
  return (
    <KeyboardSafeView>
      <View
        className="flex-1 bg-background"
        style={{
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom,
        }}
      >
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          variant={variant}
          onBack={onBack}
          actions={actions}
        />
        {toolbar ? <View className="gap-3 px-4 pb-3">{toolbar}</View> : null}
        {staleness && !bodyProps.error && (
          <View className="px-4 pb-3">
            <LastUpdatedBanner staleness={staleness} />
          </View>
        )}
        <View className="flex-1">
          <ScreenBody {...bodyProps} />
          <ToastOutlet />
        </View>
        {footer ? <View className="gap-2 px-4 py-3">{footer}</View> : null}
      </View>
    </KeyboardSafeView>
  );
}
