import { useTheme } from '@rneui/themed';
import {
  useContext,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { fonts, radius, spacing, touchTarget } from '../theme';
import { FocusReport } from './FormScroll';
import { Icon, type IconName } from './Icon';
import { makeStyles } from './makeStyles';
import { Text } from './Text';

type NativeProps = TextInputProps & { ref?: Ref<TextInput> };

export interface InputProps extends Omit<NativeProps, 'style'> {
  /** Inside a bottom sheet, the device's `SheetTextInput`. */
  as?: ComponentType<NativeProps>;
  icon?: IconName;
  /** A unit, shown after the text. */
  suffix?: string;
  /** A control at the far end. */
  accessory?: ReactNode;
  invalid?: boolean;
}

/** The grey filled box. `TextField` gives it a label and binds it to a form. */
export function Input({
  as: Native = TextInput,
  icon,
  suffix,
  accessory,
  invalid,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const { theme } = useTheme();
  const styles = useInputStyles();
  const [focused, setFocused] = useState(false);
  const box = useRef<View>(null);
  const reportFocus = useContext(FocusReport);

  function changeFocus(hasFocus: boolean) {
    setFocused(hasFocus);
    reportFocus(box.current, hasFocus);
  }

  return (
    <View
      ref={box}
      style={[styles.box, focused && styles.focused, invalid && styles.invalid]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} color="muted" />
        </View>
      )}
      <Native
        aria-invalid={invalid}
        placeholderTextColor={theme.colors.muted}
        cursorColor={theme.colors.primary}
        keyboardAppearance={theme.mode}
        // iOS follows the caret only in a field that grows rather than scrolls.
        scrollEnabled={!props.multiline}
        {...props}
        onFocus={event => {
          changeFocus(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          changeFocus(false);
          onBlur?.(event);
        }}
        style={[
          styles.text,
          props.multiline && styles.multiline,
          props.editable === false && styles.muted,
        ]}
      />
      {suffix ? (
        <Text color="muted" style={styles.suffix}>
          {suffix}
        </Text>
      ) : null}
      {accessory}
    </View>
  );
}

export const useInputStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    // One face for both scripts, so that it never changes in mid-syllable.
    fontFamily: fonts.koreanRegular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  muted: { color: colors.muted },
  icon: { paddingLeft: 10 },
  suffix: { paddingRight: 10 },
}));
