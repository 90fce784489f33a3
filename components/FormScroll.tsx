import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  type RefObject,
} from 'react';
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Room under a field for its hint or error. */
const noteHeight = 44;

/** An input hands this its box when it gains or loses the focus. */
export const FocusReport = createContext<
  (box: View | null, hasFocus: boolean) => void
>(() => {});

interface Props extends Omit<ScrollViewProps, 'onLayout'> {
  ref?: RefObject<ScrollView | null>;
}

/** A scroll view that keeps its focused field, and the line under it, above the keyboard. */
export function FormScroll({ ref, onScroll, ...props }: Props) {
  const ownRef = useRef<ScrollView>(null);
  const scroll = ref ?? ownRef;
  const offset = useRef(0);
  const focused = useRef<View>(null);

  const reveal = useCallback(() => {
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
  }, [scroll]);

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
    return () => listening.remove();
  }, [reveal]);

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
      />
    </FocusReport>
  );
}
