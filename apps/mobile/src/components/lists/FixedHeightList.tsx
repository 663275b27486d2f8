import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, View, VirtualizedList, type ScrollViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { useContentBottomPadding } from '../../hooks/useContentBottomPadding';
import { getSectionHeight, ListSectionHeader, type ListSection } from './ListSectionHeader';
import { getListWindowProps, SCROLL_THROTTLE_MS } from './listWindow';
import { MemoizedRow } from './MemoizedRow';

const AnimatedList = Animated.createAnimatedComponent(VirtualizedList<number>);

export interface ListHandle {
  scrollToTop: (options?: { animated: boolean }) => void;
  scrollToIndex: (index: number) => void;
}

export interface ListOptions extends Pick<ScrollViewProps, 'onScroll' | 'refreshControl'> {
  ref?: Ref<ListHandle>;
  /** Scrolls with the rows. */
  header?: ReactNode;
  sections?: ListSection[];
  /** Keeps the rows clear of an alphabet index. */
  paddingRight?: number;
}

interface FixedHeightListProps extends ListOptions {
  rowCount: number;
  rowHeight: number;
  renderIndex: (index: number) => ReactNode;
}

/** A list whose cost does not depend on its length: it holds no array of all rows. */
export function FixedHeightList({
  ref,
  header,
  sections = [],
  paddingRight,
  rowCount,
  rowHeight,
  renderIndex,
  ...scrollProps
}: FixedHeightListProps): ReactNode {
  const paddingBottom = useContentBottomPadding();
  const listRef = useRef<VirtualizedList<number>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);

  function getOffset(index: number): number {
    const sectionsHeight = sections
      .filter(({ startIndex }) => startIndex < index)
      .reduce((sum, section) => sum + getSectionHeight(section), 0);
    return headerHeight + index * rowHeight + sectionsHeight;
  }

  useImperativeHandle(ref, () => ({
    scrollToTop: (options) => listRef.current?.scrollToOffset({ offset: 0, ...options }),
    scrollToIndex: (index) =>
      listRef.current?.scrollToOffset({
        offset: index === 0 ? 0 : getOffset(index),
        animated: false,
      }),
  }));

  return (
    <AnimatedList
      {...getListWindowProps(rowHeight)}
      {...scrollProps}
      ref={listRef}
      data={{ rowCount }}
      getItemCount={() => rowCount}
      getItem={(_, index) => index}
      getItemLayout={(_, index) => ({
        index,
        offset: getOffset(index),
        length: getOffset(index + 1) - getOffset(index),
      })}
      keyExtractor={String}
      renderItem={({ index }) => {
        const section = sections.find(({ startIndex }) => startIndex === index);
        return (
          <>
            {section && <ListSectionHeader section={section} />}
            <MemoizedRow index={index} renderIndex={renderIndex} />
          </>
        );
      }}
      ListHeaderComponent={
        <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
      }
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom, paddingRight }}
    />
  );
}
