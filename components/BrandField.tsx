import { Picker } from '@react-native-picker/picker';
import { useTheme } from '@rneui/themed';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { knownBrands } from '@chulgo/domain';
import { useFormat } from '../i18n/useFormat';
import { fonts } from '../theme';
import { Field } from './Field';
import { useInputStyles } from './Input';
import { makeStyles } from './makeStyles';
import type { Bound } from './TextField';

/** Chooses one brand with the system's own picker. */
export function BrandField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: Bound<Values, Output>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { theme } = useTheme();
  const input = useInputStyles();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const value: string = field.value ?? '';
  const choices = [...new Set(['', ...knownBrands, value])];
  return (
    <Field
      label={label}
      error={fieldState.error && format.fieldError(fieldState.error.message)}
    >
      <View style={[input.box, fieldState.invalid && input.invalid]}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={brand => field.onChange(brand)}
          dropdownIconColor={theme.colors.muted}
          style={[input.text, styles.picker, !value && input.muted]}
          itemStyle={styles.wheel}
        >
          {choices.map(brand => (
            <Picker.Item
              key={brand}
              value={brand}
              label={brand ? format.brand(brand) : t('common.chooseBrand')}
            />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  picker: {
    paddingHorizontal: 6,
    paddingVertical: 0,
    marginRight: 6,
    borderWidth: 0,
    backgroundColor: colors.field,
  },
  wheel: {
    height: 132,
    fontFamily: fonts.koreanRegular,
    fontSize: 17,
    color: colors.text,
  },
}));
