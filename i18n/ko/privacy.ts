import type en from '../en/privacy';

export default {
  title: '개인정보 처리 안내',
  subtitle: '어떤 정보를 왜, 얼마 동안 보관하는지 알려 드립니다.',
  what: {
    title: '수집 항목',
    text: '이름, 이메일, 전화번호, 소속 지점과 브랜드, 사원증 사진, 프로필을 수집합니다. 이용 중에는 입찰, 템플릿, 거래, 상담 메모, 출고 사진과 로그인한 네트워크의 기록이 저장됩니다. 비밀번호는 해시로만 보관합니다.',
  },
  why: {
    title: '이용 목적',
    text: '딜러 재직 확인, 고객에게 견적 전달, 거래 관리, 결과 알림, 계정 보호에 이용합니다.',
  },
  who: {
    title: '제공 범위',
    text: '고객은 견적을 요청한 서비스에서 입찰 내용과 이름, 소속 지점, 사진, 소개, 전문 브랜드를 봅니다. 딜러를 선택한 고객은 해당 거래의 진행 상황과 출고 사진도 봅니다. 심사 담당자는 신청서와 활동 이력을 보며, 사원증 열람은 모두 기록됩니다. 다른 딜러에게는 이름과 금액이 공개되지 않습니다.',
  },
  choices: {
    title: '이용자의 권리',
    text: '동의를 거부할 수 있으나, 이 경우 가입할 수 없습니다. 앱에서 정보를 수정할 수 있고, 진행 중인 거래가 없으면 언제든 탈퇴할 수 있습니다.',
  },
  howLong: '보유 기간',
  idCard: { what: '사원증 사진', until: '승인 후 {{days}} 뒤 파기' },
  abandonedApplication: {
    what: '마치지 않은 가입 신청',
    until: '{{days}} 뒤 파기',
  },
  customerData: {
    what: '고객 연락처, 메모, 출고 사진',
    until: '거래 종료 후 {{days}} 뒤 파기',
  },
  unattachedUpload: {
    what: '올린 뒤 사용하지 않은 사진',
    until: '{{days}} 뒤 파기',
  },
  suspensionMark: {
    what: '이용 정지 계정을 식별하는 해시',
    until: '탈퇴 후 {{days}} 뒤 파기',
  },
  theRest: '그 밖의 개인정보는 탈퇴할 때 파기합니다.',
  contact: '개인정보 문의',
} satisfies typeof en;
