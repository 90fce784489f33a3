import { useTranslation } from 'react-i18next';
import type { BidTerms, ProductType } from '@chulgo/domain';
import { useFormat } from '../i18n/useFormat';

/** A bid's figures and services in words, for rows or for plain text. */
export function useBidTerms(terms: BidTerms, productType: ProductType) {
  const { t } = useTranslation();
  const { won, months, percent } = useFormat();
  const residual = {
    label: t('bids.field.residualValue'),
    value: `${won(terms.residualValue)} · ${percent(terms.residualPct)}`,
  };
  return {
    figures: [
      {
        label: t('bids.field.monthlyPayment'),
        value: won(terms.monthlyPayment),
      },
      { label: t('bids.fact.termMonths'), value: months(terms.termMonths) },
      ...(productType === 'instalment' ? [] : [residual]),
      { label: t('bids.field.discount'), value: won(terms.discount) },
    ],
    services: terms.services.map(({ type, note }) => ({
      label: t(`labels.service.${type}`),
      value: note || t('bids.included'),
    })),
  };
}
