import { useRef, type RefObject } from 'react';
import { Platform, TextInput, type LayoutChangeEvent, type ScrollView, type View } from 'react-native';

/** Room under a field for its error. */
const MARGIN = 44;

interface FieldInSight {
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  onLayout(event: LayoutChangeEvent): void;
  onContentSizeChange(): void;
}

/** Keeps the focused field in view as the keyboard opens or the field grows. A browser does so by itself. */
export function useFieldInSight(): FieldInSight {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const room = useRef(Infinity);

  function reveal(): void {
    if (Platform.OS === 'web' || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top + height + MARGIN - room.current) }),
    );
  }

  return {
    scrollRef,
    contentRef,
    onContentSizeChange: reveal,
    onLayout: ({ nativeEvent }) => {
      room.current = nativeEvent.layout.height;
      reveal();
    },
  };
}
