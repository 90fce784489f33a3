import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import {
  feedQuerySchema,
  productTypes,
  typedWon,
  type FeedFilter,
} from '@chulgo/domain';
import { useFormat } from '../../i18n/useFormat';

const sheetSchema = z
  .object({
    productType: z.array(z.enum(productTypes)),
    brand: z.array(z.string()),
    region: z.array(z.string()),
    minPrice: typedWon,
    maxPrice: typedWon,
  })
  // The server's own rules judge the prices.
  .superRefine((filter, context) => {
    for (const { path, message } of feedQuerySchema.safeParse(filter).error
      ?.issues ?? []) {
      context.addIssue({ code: 'custom', path, message });
    }
  });

/** The part of the filter that the sheet edits. */
export function useFilterForm(filter: FeedFilter) {
  const format = useFormat();
  const asText = (price?: number) =>
    price === undefined ? '' : format.number(price);
  const valuesOf = ({
    productType = [],
    brand = [],
    region = [],
    minPrice,
    maxPrice,
  }: FeedFilter) => ({
    productType,
    brand,
    region,
    minPrice: asText(minPrice),
    maxPrice: asText(maxPrice),
  });
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(sheetSchema),
    defaultValues: valuesOf(filter),
  });
  return { control, handleSubmit, clear: () => reset(valuesOf({})) };
}

export type FilterControl = ReturnType<typeof useFilterForm>['control'];
