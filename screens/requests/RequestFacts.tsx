import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { downPaymentKindOf, type QuoteRequest } from '@chulgo/domain';
import { Card } from '../../components/Card';
import { Countdown } from '../../components/Countdown';
import { Paragraph } from '../../components/Paragraph';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';

export const RequestFacts = memo(({ request }: { request: QuoteRequest }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { trim, downPayment, annualMileageKm, deadline, status } = request;
  return (
    <>
      <Card title={t('bids.detail.wanted')}>
        <Row label={t('bids.fact.trim')} value={trim || t('bids.notGiven')} />
        <Row
          figure
          label={t('bids.fact.priceRange')}
          value={format.priceRange(request.priceMin, request.priceMax)}
        />
        <Row
          figure
          label={t('bids.fact.termMonths')}
          value={format.months(request.termMonths)}
        />
        {downPayment > 0 ? (
          <Row
            figure
            label={t(`labels.downPaymentKind.${downPaymentKindOf(request)}`)}
            value={format.won(downPayment)}
          />
        ) : (
          <Row label={t('bids.fact.downPayment')} value={t('bids.none')} />
        )}
        {annualMileageKm !== null && (
          <Row
            figure
            label={t('bids.fact.annualMileageKm')}
            value={format.km(annualMileageKm)}
          />
        )}
        <Row
          label={t('bids.fact.region')}
          value={format.region(request.region)}
        />
        <Paragraph label={t('bids.fact.notes')} text={request.notes} />
      </Card>
      <Card
        title={t('bids.detail.bidding')}
        aside={
          status === 'open' ? (
            <Countdown deadline={deadline} />
          ) : (
            <Text variant="label" color="muted">
              {t(`labels.requestStatus.${status}`)}
            </Text>
          )
        }
      >
        <Row
          figure
          label={t('bids.fact.deadline')}
          value={format.dateTime(deadline)}
        />
        <Row
          figure
          label={t('bids.fact.bidCount')}
          value={format.number(request.bidCount)}
        />
        <Text variant="caption" color="muted">
          {t('bids.detail.sealed')}
        </Text>
      </Card>
    </>
  );
});
