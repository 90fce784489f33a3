import type en from '../en/dashboard';

export default {
  period: '기간',
  compared: {
    today: '오늘 실적을 어제 같은 시각과 비교해요.',
    week: '월요일부터의 실적을 지난주 같은 기간과 비교해요.',
    month: '1일부터의 실적을 지난달 같은 기간과 비교해요.',
    '3months': '최근 3개월 실적을 직전 3개월과 비교해요.',
  },
  current: {
    today: '오늘',
    week: '이번 주',
    month: '이번 달',
    '3months': '최근 3개월',
  },
  previous: {
    today: '어제 같은 시각',
    week: '지난주 같은 기간',
    month: '지난달 같은 기간',
    '3months': '직전 3개월',
  },
  metric: {
    expectedRevenue: {
      title: '예상 월 매출',
      formula:
        '이 기간에 낙찰된 거래 중 계약부터 출고 완료 단계에 있는 거래의 월 납입금 합계예요. ‘전체 누적’은 모든 거래를 같은 방식으로 더한 값이에요.',
    },
    requestsSeen: {
      title: '요청 수',
      formula:
        '이 기간에 들어온 전문 브랜드 견적 요청에, 그 밖에 입찰한 요청을 더한 수예요.',
    },
    responseRate: {
      title: '응답률',
      formula:
        '입찰 수 ÷ 이 기간에 들어온 전문 브랜드 요청 수. 다른 요청에 낸 입찰도 포함돼 100%를 넘을 수 있어요.',
    },
    conversionRate: {
      title: '낙찰률',
      formula:
        '낙찰 수 ÷ 입찰 수. 이전에 낸 입찰도 고객이 선택한 시점의 낙찰로 집계해요. 철회한 입찰은 빠져요.',
    },
    avgResponseMin: {
      title: '평균 응답 시간',
      formula:
        '견적 요청이 들어온 뒤 입찰하기까지 걸린 평균 시간이에요. 입찰을 수정해도 달라지지 않아요.',
    },
  },
  open: {
    requestsSeen: '견적 요청 보기',
    bids: '입찰 보기',
    selected: '거래 보기',
  },
  allTime: '전체 누적',
  change: {
    up: '+{{amount}}',
    down: '−{{amount}}',
    faster: '{{amount}} 단축',
    slower: '{{amount}} 증가',
    points: '{{amount}}%p',
    same: '변동 없음',
    unknown: '비교 기록 없음',
  },
  count: {
    matchingRequests: '전문 브랜드 요청',
    bids: '입찰',
    selected: '낙찰',
  },
  bids_one: '입찰 {{total}}건',
  bids_other: '입찰 {{total}}건',
  trend: {
    title: '추이',
    unit: { hour: '시간대별 건수', day: '일별 건수', week: '주별 건수' },
    summary: '{{bids}}, 낙찰 {{selected}}건. {{busiest}}',
    busiest: {
      hour: '{{when}} 시간대가 {{bids}}으로 가장 많았어요.',
      day: '{{when}}이 {{bids}}으로 가장 많았어요.',
      week: '{{when}} 주간이 {{bids}}으로 가장 많았어요.',
    },
    empty: '이 기간에는 입찰이 없어요',
    emptyDetail: '입찰하면 여기에 추이가 그려져요.',
  },
  funnel: {
    title: '단계별 전환',
    requestsSeen: '받은 요청',
    bids: '입찰',
    selected: '낙찰',
    delivered: '출고 완료',
    summary:
      '요청 {{requestsSeen}}건, 입찰 {{bids}}건, 낙찰 {{selected}}건, 출고 {{delivered}}건. 각각 발생한 날짜를 기준으로 집계해요.',
  },
  wins: {
    bySpeed: '응답 시간별 낙찰률',
    byProduct: '상품별 낙찰률',
    byBrand: '브랜드별 낙찰률',
    speed: {
      under10min: '10분 미만',
      under1hour: '10분~1시간',
      under6hours: '1~6시간',
      later: '6시간 이상',
    },
    counts: '{{bids}}건 중 {{selected}}건',
    note: '위 세 항목은 이 기간에 낸 입찰 기준이며, 결과를 기다리는 입찰도 포함돼요.',
  },
} satisfies typeof en;
