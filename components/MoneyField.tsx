import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readBackWon, readWon, typedIfManMeant } from '@chulgo/domain';
import { useFormat } from '../i18n/useFormat';
import { layout } from '../styles';
import { Button } from './Button';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

/** Holds the text as typed, for `typedWon` to read, and says the amount back under it. */
export function MoneyField<Values extends FieldValues, Output>({
  hint,
  style,
  ...props
}: TextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { field } = useController({ control: props.control, name: props.name });
  const typed: string = field.value ?? '';
  const reading = readWon(typed);
  const isAmount = typeof reading === 'number';
  const meant = typedIfManMeant(typed);

  function readBack() {
    if (typed.trim() === '') {
      return hint;
    }
    return isAmount
      ? t('bids.money.readBack', {
          digits: format.number(reading),
          said: readBackWon(reading),
        })
      : format.fieldError(reading);
  }

  function replaceWith(amount: number) {
    field.onChange(format.number(amount));
    props.onChangeText?.(format.number(amount));
  }

  return (
    <View style={[layout.tight, style]}>
      <TextField
        // A number pad has no 만 or 억.
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        autoComplete="off"
        {...props}
        hint={meant === null ? readBack() : undefined}
        accessory={
          <>
            {meant !== null && props.editable !== false && (
              <Button
                kind="quiet"
                title={t('bids.money.use', { amount: readBackWon(meant) })}
                onPress={() => replaceWith(meant)}
                style={styles.answer}
              />
            )}
            {props.accessory}
          </>
        }
      />
      {meant !== null && (
        <Text variant="caption" color="warning" aria-live="polite">
          {isAmount
            ? t('bids.money.meantMan', {
                typed: format.won(reading),
                meant: readBackWon(meant),
              })
            : t('bids.money.meant', { meant: readBackWon(meant) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ answer: { maxWidth: '45%' } });
