import type en from '../en/labels';

export default {
  product: { lease: '리스', rental: '장기렌트', instalment: '할부' },
  service: {
    tint: '썬팅',
    dashcam: '블랙박스',
    ppf: 'PPF',
    coating: '유리막 코팅',
  },
  stage: {
    consultation: '상담',
    contract: '계약',
    deliveryDate: '출고일 확정',
    checklist: '서비스 체크',
    photos: '출고 사진',
    delivered: '출고 완료',
    cancelled: '취소',
  },
  bidStatus: {
    submitted: '입찰 완료',
    withdrawn: '철회',
    selected: '낙찰',
    lost: '미선정',
  },
  requestStatus: {
    open: '입찰 중',
    closed: '고객 선택 대기',
    selected: '선정 완료',
    expired: '만료',
  },
  dealerStatus: {
    draft: '미제출',
    pending: '심사 중',
    approved: '승인',
    rejected: '반려',
    suspended: '이용 정지',
  },
  downPaymentKind: { prepayment: '선수금', deposit: '보증금' },
  period: {
    today: '오늘',
    week: '이번 주',
    month: '이번 달',
    '3months': '3개월',
  },
} satisfies typeof en;
