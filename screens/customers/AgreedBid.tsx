import { useTranslation } from 'react-i18next';
import { downPaymentKindOf, formatPhone, type Deal } from '@chulgo/domain';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useOtherApp } from '../../components/useOtherApp';
import { useFormat } from '../../i18n/useFormat';
import { useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/session';

/** What the customer chose. It is shared with them as it is, so it holds none of the dealer's own estimates. */
function useAgreedTerms({ bid, request }: Deal) {
  const { t } = useTranslation();
  const format = useFormat();
  const { productType, downPayment, annualMileageKm } = request;
  const terms: [label: string, value: string | false][] = [
    [
      t('customers.terms.vehicle'),
      [format.vehicle(request), request.trim].filter(Boolean).join(' '),
    ],
    [t('customers.terms.product'), t(`labels.product.${productType}`)],
    [t('customers.terms.monthlyPayment'), format.won(bid.monthlyPayment)],
    [t('customers.terms.term'), format.months(bid.termMonths)],
    [
      t(`labels.downPaymentKind.${downPaymentKindOf(request)}`),
      downPayment > 0 && format.won(downPayment),
    ],
    [
      t('customers.terms.residual'),
      productType !== 'instalment' &&
        `${format.won(bid.residualValue)} (${format.percent(bid.residualPct)})`,
    ],
    [
      t('customers.terms.mileage'),
      annualMileageKm !== null && format.km(annualMileageKm),
    ],
    [t('customers.terms.discount'), format.won(bid.discount)],
  ];
  return [
    ...terms.flatMap(([label, value]) => (value ? { label, value } : [])),
    ...bid.services.map(({ type, note }) => ({
      label: t(`labels.service.${type}`),
      value: note || t('customers.terms.included'),
    })),
  ];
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
      {comment !== '' && <Text color="muted">{comment}</Text>}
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
