import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { limits, type Bid, type RequestDetail } from '@chulgo/domain';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { BidTermRows } from '../../components/BidTermRows';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { lossInWords, statusTones } from './outcome';
import { useClosure } from './useClosure';

interface Props {
  bid: Bid;
  request: RequestDetail;
}

/** The dealer's own bid on a request, and what came of it. */
export function MyBid({ bid, request }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Outcome bid={bid} request={request} />
      <Card
        title={t('bids.detail.myBid')}
        aside={
          <Badge
            label={t(`labels.bidStatus.${bid.status}`)}
            tone={statusTones[bid.status]}
          />
        }
      >
        <BidTermRows terms={bid} productType={request.productType} />
        {bid.impliedRatePct !== null && (
          <Text variant="caption" color="muted">
            {t('bids.detail.rate', {
              rate: format.percent(bid.impliedRatePct),
            })}
          </Text>
        )}
      </Card>
    </>
  );
}

function Outcome({ bid, request }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const closure = useClosure(request);
  const dealId = request.myDealId;

  if (dealId) {
    const openDeal = () =>
      navigation.navigate('DealerTabs', {
        screen: 'CustomersTab',
        params: { screen: 'DealDetail', params: { dealId }, initial: false },
      });
    return (
      <Banner
        tone="success"
        title={t('bids.outcome.won')}
        action={{ title: t('bids.outcome.openDeal'), onPress: openDeal }}
      />
    );
  }
  if (bid.status === 'lost') {
    return (
      <Banner
        tone="neutral"
        title={lossInWords(bid, t)}
        message={
          bid.rank
            ? t('bids.outcome.amongTerm', {
                term: format.months(bid.termMonths),
              })
            : t('bids.outcome.expired')
        }
      />
    );
  }
  return bid.status === 'submitted' && closure === 'deadline_passed' ? (
    <Banner
      icon="hourglass-outline"
      title={t('labels.requestStatus.closed')}
      message={t('bids.outcome.awaiting', { days: limits.selectionDays })}
    />
  ) : null;
}
