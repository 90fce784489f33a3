import { getChoseong } from 'es-hangul';
import {
  customerInitialOf,
  customerNameOf,
  searchForm,
  type Bid,
  type Customer,
} from '@chulgo/domain';

/** The row with which a selected bid starts as a deal. */
export function newDeal(
  bid: Pick<Bid, 'id' | 'requestId' | 'dealerId' | 'services'>,
  customer: Customer,
) {
  const customerName = customerNameOf(customer);
  return {
    bidId: bid.id,
    requestId: bid.requestId,
    dealerId: bid.dealerId,
    customerName,
    customerPhone: customer.phone,
    customerInitial: customerInitialOf(customer),
    customerSearchText: [customerName, getChoseong(customerName)]
      .map(searchForm)
      .join(' '),
    checklist: bid.services.map(({ type }) => ({ type, done: false })),
  };
}
