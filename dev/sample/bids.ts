import {
  bidTermsOf,
  paymentAtRate,
  type BidTerms,
  type RequestInput,
  type ServiceItem,
} from '@chulgo/domain';
import { between, chance, oneOf, roundTo } from './chance';

export const sampleServices: ServiceItem[] = [
  { type: 'tint', note: '전면 35%, 측후면 15%' },
  { type: 'dashcam', note: '2채널 QHD' },
  { type: 'ppf', note: '도어 엣지, 도어 컵, 트렁크 리드' },
  { type: 'coating', note: '유리막 1회' },
];

const comments = [
  '',
  '재고가 있어 2주 안에 출고됩니다.',
  '탁송비를 포함한 금액입니다.',
  '이달 프로모션을 반영했습니다.',
];

/** What a rental's insurance and tax add each month, as a share of the price. */
const rentalUpkeep = 0.002;

export function sampleBid(request: RequestInput): BidTerms {
  const { priceMax, termMonths, productType } = request;
  const terms = bidTermsOf(
    {
      monthlyPayment: 0,
      termMonths,
      discount: roundTo(100_000, priceMax * between(0.005, 0.04)),
      residualPct: Math.round(between(74, 80) - termMonths * 0.65),
      services: sampleServices.filter((_, rarity) => chance(1 - rarity / 4)),
      comment: oneOf(comments),
    },
    request,
  );
  const payment =
    paymentAtRate(terms, request, between(4.5, 7)) +
    (productType === 'rental' ? priceMax * rentalUpkeep : 0);
  return { ...terms, monthlyPayment: roundTo(100, payment) };
}
