import { ButtonGroup } from '@rneui/themed';
import { createContext, useContext } from 'react';
import { View, type PressableProps } from 'react-native';
import { layout } from '../styles';
import { radius, spacing, touchTarget } from '../theme';
import { makeStyles } from './makeStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  disabled?: boolean;
}

const GroupDisabled = createContext(false);

/**
 * ButtonGroup tells a button whether it is disabled, and never whether it is
 * chosen. So the group names its chosen button as the disabled one, and here
 * that becomes the checked state which a screen reader needs.
 */
function Segment({ disabled: chosen, onPress, children }: PressableProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={Boolean(chosen)}
      disabled={useContext(GroupDisabled)}
      onPress={onPress}
      style={layout.grow}
    >
      {children}
    </Touchable>
  );
}

const noBorder = { width: 0 };

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  disabled = false,
}: Props<Value>) {
  const styles = useStyles();
  const chosen = options.findIndex(option => option.value === value);

  function choose(index: number) {
    const option = options[index];
    if (option && index !== chosen) {
      onChange(option.value);
    }
  }

  return (
    <GroupDisabled value={disabled}>
      <View
        role="radiogroup"
        aria-label={label}
        style={disabled && layout.disabled}
      >
        <ButtonGroup
          // Its docs take any component here, but its types only the class itself.
          Component={Segment as never}
          buttons={options.map((option, index) => (
            <Text
              variant="label"
              maxFontSizeMultiplier={1.5}
              color={index === chosen ? 'onPrimary' : 'muted'}
            >
              {option.label}
            </Text>
          ))}
          selectedIndex={chosen}
          disabled={[chosen]}
          onPress={choose}
          containerStyle={styles.group}
          innerBorderStyle={noBorder}
          buttonContainerStyle={styles.slot}
          buttonStyle={styles.segment}
          disabledSelectedStyle={styles.chosen}
          textStyle={styles.text}
        />
      </View>
    </GroupDisabled>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: {
    height: 'auto',
    flexWrap: 'wrap',
    marginHorizontal: 0,
    marginVertical: 0,
    borderWidth: 0,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  // Sized by its label, so that large text takes a second row rather than break a word.
  slot: {
    flex: undefined,
    flexGrow: 1,
    minWidth: touchTarget,
    maxWidth: '100%',
  },
  segment: {
    flex: undefined,
    flexGrow: 1,
    minHeight: touchTarget,
    padding: spacing.xs,
    borderRadius: radius.field,
  },
  text: { maxWidth: '100%', textAlign: 'center', fontWeight: undefined },
  chosen: { backgroundColor: colors.primary },
}));
