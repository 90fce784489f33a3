import type { Language } from '@chulgo/domain';
import type { CodeUse } from '../db/schema';
import type { Letter } from '../mail/mailer';
import { codeMinutes } from './codes';

// No letter quotes a name or an address, so the code is its only run of six digits.

const en = {
  subjects: {
    signin: 'Your Chulgo sign-in code',
    secondStep: 'Your Chulgo reviewer sign-in code',
    reset: 'Your code to set a new Chulgo password',
    confirm: 'Your code to confirm your e-mail address for Chulgo',
  },
  validity: `It works once, for ${codeMinutes} minutes. Don't share it: we will never ask you for it.`,
  notYou: "If you didn't ask for this, you can ignore this message.",
  passwordKnown:
    "If you didn't ask for this, someone knows your password. Reset it now.",
  unconfirmedSubject: 'Chulgo could not send you a code',
  unconfirmed:
    "This address has not been confirmed, so it can't be used to sign in or to reset a password.\n\nSign in with your password, then confirm the address in the app. If you have forgotten the password, contact our operations team:",
};

const ko: typeof en = {
  subjects: {
    signin: '[출고] 로그인 인증번호',
    secondStep: '[출고] 운영자 로그인 인증번호',
    reset: '[출고] 비밀번호 재설정 인증번호',
    confirm: '[출고] 이메일 확인 인증번호',
  },
  validity: `${codeMinutes}분 안에 한 번만 사용할 수 있습니다. 운영팀은 인증번호를 묻지 않으니 누구에게도 알려 주지 마세요.`,
  notYou: '직접 요청하지 않으셨다면 이 메일은 무시하셔도 됩니다.',
  passwordKnown:
    '직접 요청하지 않으셨다면 비밀번호가 노출된 것입니다. 지금 바로 재설정해 주세요.',
  unconfirmedSubject: '[출고] 인증번호를 보내 드릴 수 없습니다',
  unconfirmed:
    '아직 인증되지 않은 이메일이어서 로그인이나 비밀번호 재설정에 사용할 수 없습니다.\n\n비밀번호로 로그인한 뒤 앱에서 이메일을 인증해 주세요. 비밀번호를 잊으셨다면 운영팀에 문의해 주세요:',
};

const wording = { en, ko };

export function codeLetter(
  language: Language,
  use: CodeUse,
  code: string,
): Letter {
  const { subjects, validity, notYou, passwordKnown } = wording[language];
  const warning = use === 'secondStep' ? passwordKnown : notYou;
  return {
    subject: subjects[use],
    text: [`${subjects[use]}:`, code, validity, warning].join('\n\n'),
  };
}

export function unconfirmedLetter(
  language: Language,
  supportEmail: string,
): Letter {
  const { unconfirmedSubject, unconfirmed, notYou } = wording[language];
  return {
    subject: unconfirmedSubject,
    text: `${unconfirmed} ${supportEmail}\n\n${notYou}`,
  };
}
