import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FeedFilter } from '@chulgo/domain';
import { Chip } from '../../components/Chip';
import { ChipStrip } from '../../components/ChipStrip';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { useFormat, type Format } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { useFilter } from './useFilter';

/** What was chosen in the sheet, each with the change that takes it back. */
function conditionsOf(filter: FeedFilter, t: TFunction, format: Format) {
  function listed<Value>(
    name: keyof FeedFilter,
    values: Value[] | undefined,
    label: (value: Value) => string,
  ) {
    return (values ?? []).map(value => ({
      label: label(value),
      undo: { [name]: values?.filter(other => other !== value) },
    }));
  }
  const prices = (['minPrice', 'maxPrice'] as const).flatMap(name => {
    const price = filter[name];
    return price === undefined
      ? []
      : {
          label: t(`requests.chip.${name}`, {
            amount: format.priceRange(price, price),
          }),
          undo: { [name]: undefined },
        };
  });
  return [
    ...listed('productType', filter.productType, type =>
      t(`labels.product.${type}`),
    ),
    ...listed('brand', filter.brand, format.brand),
    ...prices,
    ...listed('region', filter.region, format.region),
  ];
}

export const FilterBar = memo(({ onOpenSheet }: { onOpenSheet(): void }) => {
  const { t } = useTranslation();
  const { filter, change } = useFilter();
  const conditions = conditionsOf(filter, t, useFormat());
  const closingFirst = filter.sort === 'closing';
  return (
    <>
      <View style={layout.row}>
        <View style={layout.fill}>
          <SearchField
            label={t('requests.search')}
            placeholder={t('requests.searchShort')}
            value={filter.q ?? ''}
            onSearch={q => change({ q })}
          />
        </View>
        <IconButton
          icon="options-outline"
          label={
            conditions.length > 0
              ? t('requests.filtersInUse', { total: conditions.length })
              : t('requests.filters')
          }
          count={conditions.length}
          onPress={onOpenSheet}
        />
      </View>
      <ChipStrip>
        {conditions.map(({ label, undo }) => (
          <Chip
            key={label}
            removable
            label={label}
            onPress={() => change(undo)}
          />
        ))}
        <Chip
          label={t('requests.unbid')}
          selected={Boolean(filter.unbid)}
          onPress={() => change({ unbid: !filter.unbid })}
        />
        <Chip
          label={t('requests.closingSoon')}
          selected={closingFirst}
          onPress={() => change({ sort: closingFirst ? 'newest' : 'closing' })}
        />
      </ChipStrip>
    </>
  );
});
