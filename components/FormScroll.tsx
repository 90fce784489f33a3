import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { ErrorViews, refusals, scrollToFirstError } from './firstError';

/** Room under a field for its hint or error. */
const noteHeight = 44;

/** A refusal focuses a field, and the keyboard that this opens may take so long. */
const keyboardOpensInMs = 1_000;

/** An input hands this its box when it gains or loses the focus. */
export const FocusReport = createContext<
  (box: View | null, hasFocus: boolean) => void
>(() => {});

interface Props extends Omit<ScrollViewProps, 'onLayout'> {
  ref?: RefObject<ScrollView | null>;
}

/**
 * A scroll view that keeps its focused field, and the line under it, above the
 * keyboard. When its form is refused, it shows the first error.
 */
export function FormScroll({ ref, onScroll, children, ...props }: Props) {
  const ownRef = useRef<ScrollView>(null);
  const scroll = ref ?? ownRef;
  const offset = useRef(0);
  const focused = useRef<View>(null);
  const origin = useRef<View>(null);
  const refusedAt = useRef(-Infinity);
  const [errorViews] = useState(() => new Set<View>());
  // State, so that the errors are drawn before they are looked for.
  const [refusalCount, setRefusalCount] = useState(0);

  const reveal = useCallback(() => {
    const justRefused =
      performance.now() - refusedAt.current < keyboardOpensInMs;
    if (
      justRefused &&
      scroll.current &&
      origin.current &&
      errorViews.size > 0
    ) {
      void scrollToFirstError(scroll.current, origin.current, errorViews);
      return;
    }
    if (!Keyboard.isVisible()) {
      return;
    }
    const frame = scroll.current?.getNativeScrollRef();
    focused.current?.measureInWindow((_x, boxTop, _width, boxHeight) =>
      frame?.measureInWindow((_left, top, _across, height) => {
        const hidden = boxTop + boxHeight + noteHeight - (top + height);
        // The top of a tall field stays in view, since the caret may be there.
        const shift = Math.min(hidden, boxTop - top);
        if (shift > 0) {
          scroll.current?.scrollTo({ y: offset.current + shift });
        }
      }),
    );
  }, [errorViews, scroll]);

  const onFocusChange = useCallback(
    (box: View | null, hasFocus: boolean) => {
      if (hasFocus) {
        focused.current = box;
        reveal();
      } else if (focused.current === box) {
        focused.current = null;
      }
    },
    [reveal],
  );

  useEffect(() => {
    const listening = Keyboard.addListener('keyboardDidShow', reveal);
    const refused = refusals.subscribe(() =>
      setRefusalCount(count => count + 1),
    );
    return () => {
      listening.remove();
      refused.unsubscribe();
    };
  }, [reveal]);

  useEffect(() => {
    if (refusalCount > 0) {
      refusedAt.current = performance.now();
      reveal();
    }
  }, [refusalCount, reveal]);

  return (
    <FocusReport value={onFocusChange}>
      <ScrollView
        {...props}
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => {
          offset.current = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
        // On Android the view shortens only after the keyboard has shown.
        onLayout={reveal}
      >
        <ErrorViews value={errorViews}>{children}</ErrorViews>
        {refusalCount > 0 && <View ref={origin} style={styles.origin} />}
      </ScrollView>
    </FocusReport>
  );
}

const styles = StyleSheet.create({ origin: { position: 'absolute', top: 0 } });
