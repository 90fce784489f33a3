import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BidWithRequest, QuoteRequest } from '@chulgo/domain';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Countdown } from '../../components/Countdown';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { lossInWords, statusTones } from './outcome';
import { useClosure } from './useClosure';

export const BidCard = memo(({ bid }: { bid: BidWithRequest }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { request, status } = bid;
  return (
    <Card
      style={layout.tight}
      onPress={() =>
        navigation.navigate('RequestDetail', { requestId: request.id })
      }
    >
      <View style={layout.spread}>
        <Text variant="title" style={layout.shrink}>
          {format.vehicle(request)}
        </Text>
        <Badge
          label={t(`labels.bidStatus.${status}`)}
          tone={statusTones[status]}
        />
      </View>
      <Text variant="caption" color="muted">
        {[
          t(`labels.product.${request.productType}`),
          format.months(bid.termMonths),
          format.dateTime(bid.submittedAt),
        ].join(' · ')}
      </Text>
      <View style={layout.spread}>
        <Text variant="figure">
          {t('bids.perMonth', { payment: format.won(bid.monthlyPayment) })}
        </Text>
        {status === 'submitted' && <Wait request={request} />}
        {status === 'lost' && (
          <Text variant="label" color="muted" style={layout.shrink}>
            {lossInWords(bid, t)}
          </Text>
        )}
      </View>
    </Card>
  );
});

function Wait({ request }: { request: QuoteRequest }) {
  const { t } = useTranslation();
  return useClosure(request) ? (
    <Text variant="label" color="muted">
      {t('labels.requestStatus.closed')}
    </Text>
  ) : (
    <Countdown deadline={request.deadline} />
  );
}
