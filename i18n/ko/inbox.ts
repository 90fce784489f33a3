import type en from '../en/inbox';

export default {
  title: '알림함',
  subtitle: '입찰 결과, 거래 취소, 심사 결과',
  withUnread: '알림함, 읽지 않은 알림 {{total}} 건',
  new: '새 알림',
  reason: '사유: {{reason}}',
  result: {
    approved: '가입이 승인됐어요',
    rejected: '가입 신청이 반려됐어요',
    suspended: '이용이 정지됐어요',
    reinstated: '이용 정지가 해제됐어요',
    byCustomer: '고객이 거래를 취소했어요',
    byReviewer: '운영팀이 거래를 취소했어요',
  },
  empty: '아직 알림이 없어요',
  emptyDetail: '입찰 결과가 나오면 접속하지 않은 동안에도 여기에 보관돼요.',
} satisfies typeof en;
