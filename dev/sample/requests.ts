import {
  productTypes,
  type Customer,
  type ProductType,
  type RequestInput,
} from '@chulgo/domain';
import { between, chance, oneOf, roundTo } from './chance';
import { vehicles, type Vehicle } from './vehicles';

const regions = [
  '서울 강남구',
  '서울 송파구',
  '서울 마포구',
  '서울 영등포구',
  '경기 성남시',
  '경기 수원시',
  '경기 화성시',
  '경기 고양시',
  '인천 연수구',
  '부산 해운대구',
  '대구 수성구',
  '대전 유성구',
  '광주 광산구',
  '충남 천안시',
  '경남 창원시',
  '제주 제주시',
];

const notes = [
  '',
  '',
  '흰색 외장에 밝은 시트를 원합니다.',
  '개인사업자입니다. 비용 처리가 되는 조건으로 부탁드립니다.',
  '색상은 상관없으니 빨리 출고되는 차량이면 좋겠습니다.',
  '썬팅과 블랙박스를 포함한 견적을 받고 싶습니다.',
  '법인 명의로 계약할 예정입니다.',
  '통화는 평일 오후 6시 이후에 가능합니다.',
];

export function sampleRequest(
  deadline: number,
  { price, ...vehicle }: Vehicle = oneOf(vehicles),
  productType: ProductType = oneOf(productTypes),
): RequestInput {
  const isPurchase = productType === 'instalment';
  const priceMax = roundTo(100_000, price * between(1.04, 1.12));
  return {
    ...vehicle,
    externalId: crypto.randomUUID(),
    customerId: crypto.randomUUID(),
    productType,
    priceMin: price,
    priceMax,
    termMonths: oneOf([36, 36, 48, 48, 60]),
    downPayment: roundTo(1_000_000, priceMax * oneOf([0, 0.1, 0.2, 0.3])),
    downPaymentKind: isPurchase || chance(0.5) ? 'prepayment' : 'deposit',
    annualMileageKm: isPurchase
      ? null
      : oneOf([10_000, 20_000, 20_000, 30_000]),
    region: oneOf(regions),
    notes: oneOf(notes),
    deadline: new Date(deadline).toISOString(),
  };
}

/** In the block 010-0xxx, which ordinary subscribers are not given. */
export const samplePhone = () =>
  `0100${Math.floor(between(1_000_000, 10_000_000))}`;

export function sampleCustomer(): Customer {
  return {
    familyName: oneOf([...'김김김이이박최정강조윤장임']),
    givenName: oneOf(
      '민준 서연 지호 수빈 현석 은지 성민 유진 동현 혜원 준영 다은 태윤 나연'.split(
        ' ',
      ),
    ),
    phone: samplePhone(),
  };
}
