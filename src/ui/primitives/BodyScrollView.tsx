import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useContext, useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

import { spacing } from '../theme';
import { BodyScrollContext } from './bodyScroll';

/** Leaves room for the hint or error under the focused field. */
const FIELD_MARGIN = spacing.xxxl;

/** The scrolling body of a layout. When the keyboard has shrunk it, it scrolls the focused field back into view. */
export function BodyScrollView({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView | null> }): ReactElement {
  const navigation = useNavigation();
  const setIsScrolled = useContext(BodyScrollContext);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current, []);
  useScrollToTop(scrollViewRef);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // On Android the layout makes room only in response to this same event.
      requestAnimationFrame(() => {
        const scrollView = scrollViewRef.current;
        if (!scrollView || !navigation.isFocused()) return;
        scrollView.getNativeScrollRef()?.measureInWindow((_x, frameY, _width, frameHeight) => {
          TextInput.State.currentlyFocusedInput()?.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) => {
            const overlap = inputY + inputHeight + FIELD_MARGIN - (frameY + frameHeight);
            if (overlap > 0) scrollView.scrollTo({ y: scrollOffsetRef.current + overlap });
          });
        });
      });
    });
    return () => subscription.remove();
  }, [navigation]);

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
        setIsScrolled?.(nativeEvent.contentOffset.y > 0);
      }}
    />
  );
}
