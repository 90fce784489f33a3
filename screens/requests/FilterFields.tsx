import { memo, type RefObject } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { knownRegions, productTypes } from '@chulgo/domain';
import { BrandChips } from '../../components/BrandChips';
import { ChipGroup } from '../../components/ChipGroup';
import { MoneyField } from '../../components/MoneyField';
import { useDevice } from '../../device';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import type { FilterControl } from './useFilterForm';

interface Props {
  control: FilterControl;
  /** Is told how far down the prices begin. Only they can be wrong. */
  pricesTop: RefObject<number>;
}

export const FilterFields = memo(({ control, pricesTop }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { SheetTextInput } = useDevice();
  return (
    <View style={layout.form}>
      <Controller
        control={control}
        name="productType"
        render={({ field: { value, onChange } }) => (
          <ChipGroup
            label={t('requests.productTypes')}
            options={productTypes}
            labelOf={type => t(`labels.product.${type}`)}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="brand"
        render={({ field: { value, onChange } }) => (
          <BrandChips
            label={t('requests.brands')}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <View
        style={layout.form}
        onLayout={({ nativeEvent }) =>
          (pricesTop.current = nativeEvent.layout.y)
        }
      >
        {(['minPrice', 'maxPrice'] as const).map(name => (
          <MoneyField
            key={name}
            as={SheetTextInput}
            control={control}
            name={name}
            label={t(`requests.${name}`)}
            placeholder={t('requests.noLimit')}
          />
        ))}
      </View>
      <Controller
        control={control}
        name="region"
        render={({ field: { value, onChange } }) => (
          <ChipGroup
            label={t('requests.regions')}
            options={knownRegions}
            labelOf={format.region}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </View>
  );
});
