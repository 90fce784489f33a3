import { useTranslation } from 'react-i18next';
import type { Bid, BidTerms, ProductType } from '@chulgo/domain';
import { useFormat } from '../i18n/useFormat';
import { Paragraph } from './Paragraph';
import { Row } from './Row';

interface Props {
  terms: BidTerms & Pick<Bid, 'totalCost'>;
  productType: ProductType;
}

export function BidTermRows({ terms, productType }: Props) {
  const { t } = useTranslation();
  const { won, months, percent } = useFormat();
  return (
    <>
      <Row
        figure
        label={t('bids.field.monthlyPayment')}
        value={won(terms.monthlyPayment)}
      />
      <Row
        figure
        label={t('bids.fact.termMonths')}
        value={months(terms.termMonths)}
      />
      {productType !== 'instalment' && (
        <Row
          figure
          label={t('bids.field.residualValue')}
          value={`${won(terms.residualValue)} · ${percent(terms.residualPct)}`}
        />
      )}
      <Row
        figure
        label={t('bids.field.discount')}
        value={won(terms.discount)}
      />
      <Row
        figure
        label={t('bids.figures.totalCost')}
        value={won(terms.totalCost)}
      />
      {terms.services.map(({ type, note }) => (
        <Row
          key={type}
          label={t(`labels.service.${type}`)}
          value={note || t('bids.included')}
        />
      ))}
      <Paragraph label={t('bids.field.comment')} text={terms.comment} />
    </>
  );
}
