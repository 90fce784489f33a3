import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ProductType, QuoteRequest } from '@chulgo/domain';
import { MoneyField } from '../../../components/MoneyField';
import { ResidualField } from './ResidualField';
import { TermField } from './TermField';
import type { TermsValues } from './values';

interface Props {
  productType: ProductType | null;
  /** A template has none. */
  request?: QuoteRequest;
  editable?: boolean;
}

export function PriceFields({ productType, request, editable = true }: Props) {
  const { t } = useTranslation();
  const { control } = useFormContext<TermsValues>();
  return (
    <>
      <MoneyField
        control={control}
        name="monthlyPayment"
        label={t('bids.field.monthlyPayment')}
        hint={t('bids.form.paymentHint')}
        editable={editable}
      />
      <TermField requested={request?.termMonths} editable={editable} />
      {productType !== 'instalment' && (
        <ResidualField request={request} editable={editable} />
      )}
      <MoneyField
        control={control}
        name="discount"
        label={t('bids.field.discount')}
        editable={editable}
      />
    </>
  );
}
