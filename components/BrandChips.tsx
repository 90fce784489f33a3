import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { knownBrands } from '@chulgo/domain';
import { useFormat } from '../i18n/useFormat';
import { layout } from '../styles';
import { Chip } from './Chip';
import { Field } from './Field';

const bestSellers = knownBrands.slice(0, 10);

interface Props {
  label: string;
  hint?: string;
  value: readonly string[];
  onChange(brands: string[]): void;
}

/** Chooses any number of brands. The best sellers show at first, and the rest on request. */
export function BrandChips({ label, hint, value, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [showAll, setShowAll] = useState(false);
  // A chip stays put when it is unticked.
  const [chosenAtFirst] = useState(value);
  const shown = new Set([
    ...(showAll ? knownBrands : bestSellers),
    ...chosenAtFirst,
    ...value,
  ]);
  return (
    <Field label={label} hint={hint}>
      <View role="group" aria-label={label} style={layout.wrap}>
        {[...shown].map(brand => (
          <Chip
            key={brand}
            label={format.brand(brand)}
            selected={value.includes(brand)}
            onPress={() =>
              onChange(
                value.includes(brand)
                  ? value.filter(other => other !== brand)
                  : [...value, brand],
              )
            }
          />
        ))}
        {!showAll && (
          <Chip
            icon="add-outline"
            label={t('common.moreBrands')}
            onPress={() => setShowAll(true)}
          />
        )}
      </View>
    </Field>
  );
}
