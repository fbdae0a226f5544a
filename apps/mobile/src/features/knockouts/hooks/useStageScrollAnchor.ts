import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

interface StageScrollAnchor {
  scrollViewRef: RefObject<ScrollView | null>;
  handleScroll: ScrollViewProps['onScroll'];
  handleHeaderLayout: (event: LayoutChangeEvent) => void;
  handleContentSizeChange: () => void;
}

/** Scales the vertical offset with the bracket's height, so that the same teams stay in view. */
export function useStageScrollAnchor(firstStage: number): StageScrollAnchor {
  const scrollViewRef = useRef<ScrollView>(null);
  const headerHeightRef = useRef(0);
  const anchorRef = useRef({ firstStage, offsetY: 0 });

  return {
    scrollViewRef,
    handleScroll({ nativeEvent }) {
      // Shrinking content clamps the offset before its new size is reported.
      if (anchorRef.current.firstStage === firstStage)
        anchorRef.current.offsetY = nativeEvent.contentOffset.y;
    },
    handleHeaderLayout({ nativeEvent }) {
      headerHeightRef.current = nativeEvent.layout.height;
    },
    handleContentSizeChange() {
      const anchor = anchorRef.current;
      const scale = 2 ** (anchor.firstStage - firstStage);
      const bracketOffsetY = anchor.offsetY - headerHeightRef.current;
      anchor.firstStage = firstStage;
      if (scale === 1 || bracketOffsetY <= 0) return;
      anchor.offsetY = headerHeightRef.current + bracketOffsetY * scale;
      scrollViewRef.current?.scrollTo({ y: anchor.offsetY, animated: false });
    },
  };
}
