import type en from '../en/application';

export default {
  name: '이름',
  nameHint: '사원증에 적힌 그대로 입력해 주세요.',
  phone: '전화번호',
  dealership: '소속 지점',
  brandAffiliation: '소속 브랜드',
  idCard: '사원증',
  details: '신청 정보',
  photoAdvice:
    '사원증 전체가 빛 반사 없이 선명하게 나오도록 찍어 주세요. 주민등록번호가 있다면 가려 주세요. 최대 10MB.',
  photoMissing: '사원증 사진을 추가해 주세요.',
  sent: '심사를 요청했어요',
  status: '가입 신청',
  reviewerReason: '반려 사유',
  editAndResubmit: '수정 후 다시 제출',
  upload: {
    title: '사원증 등록',
    subtitle: '2/2단계. 사진은 본인과 심사 담당자만 볼 수 있어요.',
    action: '심사 요청',
  },
  edit: {
    title: '신청서 수정',
    subtitle: '사원증 사진과 신청 정보를 바꿀 수 있어요.',
    action: '다시 제출',
  },
  pending: {
    title: '승인 대기',
    subtitle: '심사가 끝나면 화면이 자동으로 넘어가요.',
  },
  rejected: {
    title: '보완이 필요해요',
    subtitle: '반려 사유를 확인하고 다시 제출해 주세요.',
  },
  steps: {
    submitted: { title: '제출 완료', detail: '{{when}}' },
    pending: {
      title: '운영팀 확인',
      detail: '사원증과 신청 정보를 대조하고 있어요.',
    },
    rejected: { title: '보완 요청', detail: '다시 제출하면 재심사해 드려요.' },
    approved: {
      title: '입찰 시작',
      detail: '승인되면 견적 요청을 볼 수 있어요.',
    },
  },
  suspended: {
    title: '이용 정지 안내',
    subtitle: '지금은 입찰과 고객 관리를 할 수 없어요.',
    meaning: '정지 중에는',
    effects: '입찰이 고객에게 보이지 않고, 진행 중인 거래와 알림이 멈춰요.',
    wayBack: '정지가 해제되면 앱이 자동으로 다시 열려요.',
    contact: '운영팀 문의',
  },
} satisfies typeof en;
