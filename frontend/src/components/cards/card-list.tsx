import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';
import { Platform } from 'react-native';

const MAX_JUMPS = 4;

/** A list of cards that comes back where it was left. */
export function CardList<Item>({
  isShown = true,
  ...list
}: FlashListProps<Item> & { isShown?: boolean }): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const listRef = useRef<FlashListRef<Item>>(null);
  const place = useRef({ index: 0, viewOffset: 0 });

  // A browser gives a covered screen no size, and FlashList would measure every card as nothing.
  if (!isShown || (Platform.OS === 'web' && !isFocused)) return null;

  function rememberPlace(offset: number): void {
    if (!listRef.current || !navigation.isFocused()) return;
    const index = listRef.current.getFirstVisibleIndex();
    const top = listRef.current.getLayout(index)?.y ?? offset;
    place.current = { index, viewOffset: offset - top };
  }

  // Cards are measured as they come into view, which moves the target, so one jump can fall short.
  async function restorePlace(): Promise<void> {
    const { viewOffset } = place.current;
    const index = Math.min(place.current.index, (list.data?.length ?? 0) - 1);
    if (index < 0 || (index === 0 && viewOffset <= 0)) return;
    let lastTop: number | undefined;
    for (let jump = 0; jump < MAX_JUMPS; jump++) {
      const top = listRef.current?.getLayout(index)?.y;
      if (top === lastTop) return;
      lastTop = top;
      await listRef.current?.scrollToIndex({ index, viewOffset });
      // That jump stops short of the footer.
      const landed = listRef.current?.getLayout(index);
      if (landed)
        listRef.current?.scrollToOffset({
          offset: landed.y + viewOffset,
          animated: false,
        });
    }
  }

  return (
    <FlashList
      {...list}
      ref={listRef}
      // It would keep a first card that has just been added above the top edge.
      maintainVisibleContentPosition={{ disabled: true }}
      // A browser reports the end of a scroll late, and a quick tap would leave before it.
      scrollEventThrottle={1}
      onLoad={() => void restorePlace()}
      onScroll={({ nativeEvent }) => rememberPlace(nativeEvent.contentOffset.y)}
    />
  );
}
