import { limits } from '@chulgo/domain';
import type en from '../en/auth';

export default {
  tagline: '견적부터 출고까지, 딜러를 위한 신차 고객 연결.',
  email: '이메일',
  password: '비밀번호',
  newPassword: '새 비밀번호',
  passwordHint: `${limits.passwordMin}자 이상 입력해 주세요.`,
  signIn: '로그인',
  method: { label: '로그인 방법', password: '비밀번호로', code: '인증번호로' },
  forgot: '비밀번호를 잊으셨나요?',
  sessionEnded:
    '로그인이 만료됐어요. 다시 로그인하면 작성 중이던 내용을 이어서 쓸 수 있어요.',
  code: {
    label: '인증번호 6자리',
    send: '인증번호 받기',
    resend: '재전송',
    resent: '새 인증번호를 보냈어요',
    sent: '인증된 계정의 이메일이면 인증번호를 보내 드려요.',
    forReviewer: '심사 담당자는 방금 메일로 보낸 인증번호도 입력해야 해요.',
  },
  signUp: {
    title: '딜러 가입',
    subtitle: '1/2단계. 다음 단계에서 사원증이 필요해요.',
    consent: '개인정보 수집·이용에 동의합니다',
    readNotice: '개인정보 처리 안내 보기',
    action: '가입하기',
  },
  reset: {
    title: '비밀번호 재설정',
    subtitle: '메일로 인증번호를 보내 드려요. 모든 기기에서 로그아웃돼요.',
    action: '비밀번호 변경',
    done: '비밀번호를 바꿨어요. 새 비밀번호로 로그인해 주세요.',
  },
  confirm: {
    title: '이메일 인증',
    detail:
      '{{email}} 주소로 인증번호를 보냈어요. 인증하면 결과를 메일로 받고 비밀번호도 재설정할 수 있어요.',
    action: '인증하기',
    done: '이메일 인증을 마쳤어요',
  },
  correct: {
    open: '주소 수정',
    title: '이메일 주소 수정',
    detail: '이 주소로 인증번호를 다시 보내 드려요.',
  },
  signOut: {
    action: '로그아웃',
    title: '로그아웃할까요?',
    unsent:
      '아직 보내지 못한 임시 저장 내용, 체크 또는 사진이 있어요. 이 휴대폰에서 모두 지워져요.',
  },
  delete: {
    action: '회원 탈퇴',
    title: '정말 탈퇴할까요?',
    detail:
      '진행 중인 입찰은 철회되고 개인정보와 사진은 삭제돼요. 되돌릴 수 없어요.',
    liveDeals:
      '기다리는 고객이 있어요. 진행 중인 거래가 모두 출고되거나 취소된 뒤에 탈퇴할 수 있어요.',
    done: '탈퇴가 완료됐어요',
  },
} satisfies typeof en;
