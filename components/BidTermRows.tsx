import { useTranslation } from 'react-i18next';
import type { Bid, BidTerms, ProductType } from '@chulgo/domain';
import { useFormat } from '../i18n/useFormat';
import { Paragraph } from './Paragraph';
import { Row } from './Row';
import { useBidTerms } from './useBidTerms';

interface Props {
  terms: BidTerms & Pick<Bid, 'totalCost'>;
  productType: ProductType;
}

export function BidTermRows({ terms, productType }: Props) {
  const { t } = useTranslation();
  const { won } = useFormat();
  const { figures, services } = useBidTerms(terms, productType);
  return (
    <>
      {figures.map(row => (
        <Row key={row.label} figure {...row} />
      ))}
      <Row
        figure
        label={t('bids.figures.totalCost')}
        value={won(terms.totalCost)}
      />
      {services.map(row => (
        <Row key={row.label} {...row} />
      ))}
      <Paragraph label={t('bids.field.comment')} text={terms.comment} />
    </>
  );
}
