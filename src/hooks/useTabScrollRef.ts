import { useScrollToTop } from '@react-navigation/native';
import { type RefObject, useRef } from 'react';
import type { FlatList, ScrollView } from 'react-native';

/** Returns a ref for a tab's list, which then scrolls to the top when its tab is pressed again. */
export function useTabScrollRef<List extends FlatList | ScrollView>(): RefObject<List | null> {
  const ref = useRef<List>(null);
  useScrollToTop(ref);
  return ref;
}
