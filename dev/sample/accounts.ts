import type { DealerStatus } from '@chulgo/domain';

export const samplePassword = 'showroom-sample';

export interface SampleAccount {
  email: string;
  name: string;
  role: 'dealer' | 'reviewer';
  status: DealerStatus;
  dealership: string;
  specialtyBrands: string[];
  intro: string;
  /** Has three months of bids and deals. */
  veteran: boolean;
}

function dealer(
  mailbox: string,
  name: string,
  dealership: string,
  specialtyBrands: string[],
  rest: Partial<SampleAccount>,
): SampleAccount {
  return {
    email: `${mailbox}@chulgo.example`,
    name,
    role: 'dealer',
    status: 'approved',
    dealership,
    specialtyBrands,
    intro: '',
    veteran: false,
    ...rest,
  };
}

export const mainDealer = dealer(
  'dealer',
  '박서준',
  '한결오토 강남지점',
  ['Hyundai', 'Genesis', 'Kia'],
  {
    veteran: true,
    intro:
      '국산차 리스와 장기렌트 9년 차입니다. 견적 그대로 계약하고, 출고 날 직접 검수해 인도합니다.',
  },
);

export const rivalDealer = dealer(
  'rival',
  '이하은',
  '다온모터스 분당지점',
  ['Kia', 'Hyundai', 'BMW', 'Mercedes-Benz'],
  {
    veteran: true,
    intro:
      '법인과 개인사업자 견적을 주로 맡습니다. 즉시 출고 재고부터 찾아 드립니다.',
  },
);

/** Those that the dev page offers. They sign in with `samplePassword`. */
export const signInAccounts = [
  {
    label: 'Approved',
    about: 'Three months of history, and a deal at every stage',
    account: mainDealer,
  },
  { label: 'Approved', about: 'A rival to bid against', account: rivalDealer },
  {
    label: 'Reviewer',
    about: 'Signs in with the password, then a mailed code',
    account: dealer('reviewer', '운영팀', '', [], { role: 'reviewer' }),
  },
  {
    label: 'Approved',
    about: 'No bids or templates yet, and an empty dashboard',
    // No sample car is of this brand, so posting requests leaves the counts at zero.
    account: dealer('newcomer', '정도윤', '한결오토 일산지점', ['Audi'], {}),
  },
  {
    label: 'Draft',
    about: 'Signed up, with no ID sent',
    account: dealer('draft', '한지우', '새길모터스 청주지점', ['KGM'], {
      status: 'draft',
    }),
  },
  {
    label: 'Pending',
    about: 'Waits for the reviewer',
    account: dealer('pending', '최수아', '다온모터스 송도지점', ['Kia'], {
      status: 'pending',
    }),
  },
  {
    label: 'Rejected',
    about: 'Can edit and resubmit',
    account: dealer('rejected', '윤태호', '누리오토 수성지점', ['Volvo'], {
      status: 'rejected',
    }),
  },
  {
    label: 'Suspended',
    about: 'Sees only the notice',
    account: dealer('suspended', '강현우', '미르카 서면지점', ['BMW'], {
      status: 'suspended',
    }),
  },
];

/** They make the market, and have no password. */
const otherBidders = [
  dealer(
    'suwon',
    '오지훈',
    '새길모터스 수원지점',
    ['Hyundai', 'Kia', 'KGM', 'Renault', 'Chevrolet'],
    {
      veteran: true,
      intro: '경기 남부는 당일 방문 상담이 가능합니다.',
    },
  ),
  dealer(
    'haeundae',
    '서예린',
    '누리오토 해운대지점',
    ['BMW', 'Mercedes-Benz', 'Volvo', 'Lexus', 'Tesla', 'Genesis'],
    {
      veteran: true,
      intro: '수입차 운용리스 전문입니다. 금융사별 조건을 비교해 드립니다.',
    },
  ),
  dealer(
    'dunsan',
    '임재원',
    '미르카 둔산지점',
    ['Genesis', 'Kia', 'Hyundai', 'Tesla', 'Volvo', 'Renault'],
    {
      veteran: true,
      intro: '전국 탁송비는 제가 부담합니다.',
    },
  ),
];

export const sampleAccounts = [
  ...signInAccounts.map(({ account }) => account),
  ...otherBidders,
];
