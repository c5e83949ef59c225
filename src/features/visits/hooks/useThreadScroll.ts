import { useRef } from 'react';
import type { ScrollView } from 'react-native';

/** Keeps the end of a scroll view in sight when a message is added, and while one is written. */
export function useThreadScroll(messageCount: number, isInitiallyAtEnd = false) {
  const scrollViewRef = useRef<ScrollView>(null);
  const shownMessageCountRef = useRef(isInitiallyAtEnd ? 0 : messageCount);
  const isComposingRef = useRef(false);

  function scrollToNewMessage(): void {
    if (messageCount > shownMessageCountRef.current) scrollViewRef.current?.scrollToEnd();
    shownMessageCountRef.current = messageCount;
  }

  function scrollToEndWhileComposing(): void {
    if (isComposingRef.current) scrollViewRef.current?.scrollToEnd();
  }

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onContentSizeChange: scrollToNewMessage,
      // The keyboard shrinks the scroll view after the focus event.
      onLayout: scrollToEndWhileComposing,
    },
    setIsComposing(isComposing: boolean): void {
      isComposingRef.current = isComposing;
      scrollToEndWhileComposing();
    },
  };
}
