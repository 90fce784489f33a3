import type en from '../en/profile';

export default {
  preview: '고객에게 보이는 프로필',
  edit: '프로필 수정',
  editSubtitle: '프로필은 입찰과 함께 고객에게 보여요.',
  saved: '프로필을 저장했어요',
  brands: '전문 브랜드',
  brandsHint: '새 견적 요청 알림과 응답률의 기준이 돼요.',
  noBrands: '브랜드를 고르지 않으면 새 견적 요청 알림이 오지 않아요.',
  intro: '소개',
  introHint: '고객에게 나만의 강점을 알려 주세요.',
  phoneHint: '고객이 보는 프로필에는 나오지 않아요.',
  photo: {
    title: '프로필 사진',
    hint: '새 사진은 바로 저장돼요.',
    remove: '사진 삭제',
    removeTitle: '사진을 삭제할까요?',
    removeDetail: '고객에게 사진 없는 프로필이 보여요.',
    failed: '새 사진을 올리지 못했어요.',
    seeUpload: '업로드 확인',
  },
  denied: {
    title: '알림이 꺼져 있어요',
    detail:
      '휴대폰 설정에서 출고 앱 알림이 차단돼 있어요. 앱은 그대로 쓸 수 있고, 결과는 알림함에 보관돼요.',
  },
  notifications: '알림',
  toggle: {
    newRequest: {
      label: '새 견적 요청',
      detail: '전문 브랜드 요청이 들어올 때',
    },
    selection: { label: '입찰 결과', detail: '낙찰 여부가 정해질 때' },
    mail: {
      label: '새 견적 요청 메일',
      detail: '모아서 10분에 최대 한 통',
    },
  },
  closedApp:
    '앱이 꺼져 있으면 알림이 오지 않아요. 그래서 입찰 결과와 심사 결과는 메일로도 보내 드려요.',
  closedAppNoMail:
    '앱이 꺼져 있으면 알림이 오지 않아요. 이메일을 인증해야 입찰 결과, 심사 결과, 새 견적 요청을 메일로 받을 수 있어요.',
  language: { title: '언어', device: '자동', ko: '한국어', en: 'English' },
  security: '보안과 개인정보',
  password: {
    title: '비밀번호 변경',
    subtitle: '변경하면 다른 기기에서는 로그아웃돼요.',
    current: '현재 비밀번호',
    done: '비밀번호를 변경했어요',
  },
  others: {
    action: '다른 기기 로그아웃',
    title: '다른 기기에서 로그아웃할까요?',
    detail: '이 휴대폰의 로그인은 유지돼요.',
    confirm: '모두 로그아웃',
    done: '다른 기기에서 로그아웃했어요',
  },
} satisfies typeof en;
