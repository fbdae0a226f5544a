import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { ReorderingCell, RowKeysContext } from './ReorderingCell';
import { useRefreshControl } from './useRefreshControl';

// By default the list follows its first visible row, which would scroll it on every re-sort.
const FIXED_SCROLL_OFFSET = { disabled: true };

interface CardListProps<Item> {
  data: readonly Item[];
  renderRow: (item: Item, index: number) => ReactNode;
  getKey: (item: Item) => string;
  header?: ReactNode;
  /** A table header, drawn inside the card above the first row. */
  cardHeader?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
  animatesReorder?: boolean;
}

export function CardList<Item>({
  data,
  renderRow,
  getKey,
  header,
  cardHeader,
  footer,
  empty,
  onRefresh,
  onEndReached,
  animatesReorder = false,
}: CardListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const refreshControl = useRefreshControl(onRefresh);
  const rowCount = data.length;
  const hasCardHeader = Boolean(cardHeader) && rowCount > 0;

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const topClassName = index === 0 && !hasCardHeader ? 'rounded-t-card' : '';
    const bottomClassName = index === rowCount - 1 ? 'rounded-b-card border-b' : '';
    return (
      <View
        className={`mx-4 overflow-hidden border-x border-t border-divider bg-surface ${topClassName} ${bottomClassName}`}
      >
        {renderRow(item, index)}
      </View>
    );
  }

  return (
    <RowKeysContext value={animatesReorder ? data.map(getKey) : []}>
      <FlashList
        ref={listRef}
        data={data}
        // A cell is not rendered again for a new index alone, and its corners depend on the index.
        extraData={data}
        renderItem={renderItem}
        keyExtractor={getKey}
        CellRendererComponent={animatesReorder ? ReorderingCell : undefined}
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onEndReached={onEndReached}
        ListHeaderComponent={
          <View className="px-4">
            {header ? <View className="gap-3 pb-3">{header}</View> : null}
            {hasCardHeader && (
              <View className="overflow-hidden rounded-t-card border-x border-t border-divider bg-surfaceRaised">
                {cardHeader}
              </View>
            )}
          </View>
        }
        ListEmptyComponent={<View className="gap-3 px-4">{empty}</View>}
        ListFooterComponent={
          <View className={`gap-3 px-4 pb-4 ${footer ? 'pt-3' : ''}`}>{footer}</View>
        }
      />
    </RowKeysContext>
  );
}
