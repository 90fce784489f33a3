import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { knownBrands } from '@chulgo/domain';
import { useFormat } from '../i18n/useFormat';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';

const bestSellers = knownBrands.slice(0, 10);

interface Props {
  label: string;
  hint?: string;
  value: readonly string[];
  onChange(brands: string[]): void;
}

/** Chooses any number of brands. The best sellers show at first, and the rest on request. */
export function BrandChips({ value, ...group }: Props) {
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
    <ChipGroup
      {...group}
      options={[...shown]}
      labelOf={format.brand}
      value={value}
    >
      {!showAll && (
        <Chip
          icon="add-outline"
          label={t('common.moreBrands')}
          onPress={() => setShowAll(true)}
        />
      )}
    </ChipGroup>
  );
}
