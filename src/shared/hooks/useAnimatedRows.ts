import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** An added row can also push the last one off a full page. More changes are a page or a filter. */
const MAX_CHANGED_ROW_COUNT = 2;
/** Movement only. A fade would also hold back a dialog that closes in the same commit. */
const ANIMATION = { duration: 200, update: { type: 'easeInEaseOut' } } as const;

function countChangedRows(previousRows: { id: string }[], rows: { id: string }[]): number {
  const idCount = new Set([...previousRows, ...rows].map(({ id }) => id)).size;
  const addedCount = idCount - previousRows.length;
  const removedCount = idCount - rows.length;
  return addedCount + removedCount;
}

/**
 * Returns a FlashList's `ref` and `data`, with which rows slide when one is added or removed.
 * `rows` must keep its identity when only the calling component renders, as a prop does.
 */
export function useAnimatedRows<Row extends { id: string }>(rows: Row[]) {
  const ref = useRef<FlashListRef<Row>>(null);
  const isMotionReduced = useReducedMotion();
  // One commit behind `rows`, because FlashList must stop recycling before it renders the change.
  const [data, setData] = useState(rows);

  useLayoutEffect(() => {
    const list = ref.current;
    if (!list || data === rows) return;
    const changedCount = countChangedRows(data, rows);
    if (!isMotionReduced && changedCount > 0 && changedCount <= MAX_CHANGED_ROW_COUNT) {
      list.prepareForLayoutAnimationRender();
      LayoutAnimation.configureNext(ANIMATION);
    }
    setData(rows);
  }, [data, rows, isMotionReduced]);

  return { ref, data };
}
