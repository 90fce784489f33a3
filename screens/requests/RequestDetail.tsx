import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { failureOf } from '../../api/failure';
import { useRequestQuery } from '../../api/requests';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../i18n/useFormat';
import { useAppSelector } from '../../store/hooks';
import { BidActions } from '../bids/BidActions';
import { MyBid } from '../bids/MyBid';
import { NextRequest } from './NextRequest';
import { RequestFacts } from './RequestFacts';

export function RequestDetail({
  route,
}: StaticScreenProps<{ requestId: string }>) {
  const { requestId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const query = useRequestQuery(requestId);
  const detail = query.currentData;
  // The feed's row has all but the dealer's bid, so the screen opens at once, and offline.
  const request = useAppSelector(
    ({ feed }) => detail ?? feed.rows.find(row => row.id === requestId),
  );
  const gone = failureOf(query.error).code === 'not_found';

  if (!request || gone) {
    return (
      <Screen title={t('bids.detail.title')}>
        {gone ? (
          <EmptyState
            icon="lock-closed-outline"
            title={t('bids.detail.gone')}
            message={t('bids.detail.goneDetail')}
          />
        ) : (
          <QueryState query={query} cards={2} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      key={requestId}
      title={format.vehicle(request)}
      subtitle={t('bids.detail.subtitle', {
        product: t(`labels.product.${request.productType}`),
        time: format.dateTime(request.createdAt),
      })}
      query={query}
      footer={<BidActions request={request} />}
    >
      {request.myBidStatus === 'submitted' && request.status === 'open' && (
        <NextRequest after={requestId} />
      )}
      {detail?.myBid && <MyBid bid={detail.myBid} request={detail} />}
      {!detail && request.myBidStatus && <QueryState query={query} cards={1} />}
      <RequestFacts request={request} />
    </Screen>
  );
}
