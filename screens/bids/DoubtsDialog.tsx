import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  downPaymentKindOf,
  type BasisFact,
  type PaymentBasis,
} from '@chulgo/domain';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { useBidFields } from './bidValues';
import {
  namesNoCar,
  type Doubt,
  type DoubtedAmount,
  type DoubtedReuse,
} from './doubts';

interface Props {
  doubts: Doubt[];
  request: PaymentBasis;
  onSend(): void;
  onClose(): void;
}

export function DoubtsDialog({ doubts, request, onSend, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('bids.doubt.title')}
      confirm={t('bids.doubt.sendAnyway')}
      cancel={t('common.keepEditing')}
      destructive={doubts.some(doubt => 'likely' in doubt)}
      onConfirm={onSend}
      onCancel={onClose}
    >
      {doubts.map(doubt => {
        switch (doubt.field) {
          case 'reused':
            return <Reuse key={doubt.field} doubt={doubt} request={request} />;
          case 'noResidual':
            return <Text key={doubt.field}>{t('bids.doubt.noResidual')}</Text>;
          default:
            return (
              <Amount key={doubt.field} doubt={doubt} onCorrected={onClose} />
            );
        }
      })}
    </Dialog>
  );
}

function Amount({
  doubt,
  onCorrected,
}: {
  doubt: DoubtedAmount;
  onCorrected(): void;
}) {
  const { t } = useTranslation();
  const { won, number } = useFormat();
  const { setValue } = useBidFields();
  const likely = won(doubt.likely);

  function correct() {
    setValue(doubt.field, number(doubt.likely), { shouldValidate: true });
    onCorrected();
  }

  return (
    <View style={layout.stack}>
      <Text>
        {t(`bids.doubt.${doubt.field}`, { typed: won(doubt.typed), likely })}
      </Text>
      <Button
        compact
        title={t('bids.doubt.changeTo', { likely })}
        onPress={correct}
      />
    </View>
  );
}

function Reuse({
  doubt,
  request,
}: {
  doubt: DoubtedReuse;
  request: PaymentBasis;
}) {
  const { t } = useTranslation();
  const { won, months, km } = useFormat();
  const then = { ...request, ...doubt.quotedFor };
  // Either the dealer has changed the term since, or the customer asked for another.
  const now =
    doubt.termMonths === then.termMonths
      ? request
      : { ...request, termMonths: doubt.termMonths };

  const words = (basis: PaymentBasis): Record<BasisFact, string> => ({
    productType: t(`labels.product.${basis.productType}`),
    priceMax: won(basis.priceMax),
    termMonths: months(basis.termMonths),
    downPayment: basis.downPayment
      ? [
          t(`labels.downPaymentKind.${downPaymentKindOf(basis)}`),
          won(basis.downPayment),
        ].join(' ')
      : t('bids.none'),
    annualMileageKm:
      basis.annualMileageKm === null
        ? t('bids.notGiven')
        : km(basis.annualMileageKm),
  });

  return (
    <View style={layout.tight}>
      <Text>
        {t(
          namesNoCar(doubt.quotedFor)
            ? 'bids.doubt.noCar'
            : 'bids.doubt.reused',
          { typed: won(doubt.typed), price: won(request.priceMax) },
        )}
      </Text>
      {doubt.changed.map(fact => (
        <Row
          key={fact}
          label={t(`bids.fact.${fact}`)}
          value={`${words(then)[fact]} → ${words(now)[fact]}`}
        />
      ))}
    </View>
  );
}
