import { useTranslation } from 'react-i18next';
import { downPaymentKindOf, formatPhone, type Deal } from '@chulgo/domain';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Paragraph } from '../../components/Paragraph';
import { Row } from '../../components/Row';
import { useBidTerms } from '../../components/useBidTerms';
import { useOtherApp } from '../../components/useOtherApp';
import { useFormat } from '../../i18n/useFormat';
import { useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/session';

/** What the customer chose. It is shared with them as it is, so it holds none of the dealer's own estimates. */
function useAgreedTerms({ bid, request }: Deal) {
  const { t } = useTranslation();
  const format = useFormat();
  const { productType, downPayment, annualMileageKm } = request;
  const { figures, services } = useBidTerms(bid, productType);
  const rows = [
    {
      label: t('customers.terms.vehicle'),
      value: [format.vehicle(request), request.trim].filter(Boolean).join(' '),
    },
    {
      label: t('customers.terms.product'),
      value: t(`labels.product.${productType}`),
    },
    ...figures,
    downPayment > 0 && {
      label: t(`labels.downPaymentKind.${downPaymentKindOf(request)}`),
      value: format.won(downPayment),
    },
    annualMileageKm !== null && {
      label: t('customers.terms.mileage'),
      value: format.km(annualMileageKm),
    },
    ...services,
  ];
  return rows.filter(row => row !== false);
}

export function AgreedBid({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const open = useOtherApp();
  const me = useAppSelector(selectMe);
  const terms = useAgreedTerms(deal);
  const { comment } = deal.bid;

  function share() {
    const paragraphs = [
      terms.map(({ label, value }) => `${label}: ${value}`).join('\n'),
      comment,
      me && `${me.dealership} ${me.name} ${formatPhone(me.phone)}`,
    ];
    return open(apps => apps.share(paragraphs.filter(Boolean).join('\n\n')));
  }

  return (
    <Card title={t('customers.terms.title')}>
      {terms.map(term => (
        <Row key={term.label} {...term} />
      ))}
      <Paragraph label={t('bids.field.comment')} text={comment} />
      <Button
        kind="secondary"
        compact
        icon="share-outline"
        title={t('customers.terms.share')}
        onPress={share}
      />
    </Card>
  );
}
