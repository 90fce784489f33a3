import { brandLabel, type Language, type Notification } from '@chulgo/domain';
import type { Letter } from '../mail/mailer';

type Wording = Record<Notification['result'], [news: string, next: string]>;

const wordings: Record<Language, Wording> = {
  en: {
    selected: [
      'Your bid was selected',
      'Your customer is waiting. Their contact is in the Customers tab.',
    ],
    lost: [
      'Another bid was selected',
      'Open My bids to see where yours placed.',
    ],
    expired: ['No bid was selected', 'The request ended with no choice.'],
    approved: [
      'Your application was approved',
      'Open the app to see requests and start bidding.',
    ],
    rejected: [
      'Your application was rejected',
      'You can edit it in the app and submit it again.',
    ],
    suspended: [
      'Your account was suspended',
      'Your bids are hidden and your deals are on hold. Open the app to see whom to contact.',
    ],
    reinstated: [
      'Your account was reinstated',
      'You can bid and work on your deals again.',
    ],
    byCustomer: [
      'Your customer cancelled',
      'The deal is closed. You can find it in the Customers tab.',
    ],
    byReviewer: [
      'The operations team cancelled your deal',
      'The deal is closed. You can find it in the Customers tab.',
    ],
  },
  ko: {
    selected: [
      '내 견적이 선택됐어요',
      '고객이 연락을 기다리고 있어요. 앱의 고객 탭에서 연락처를 확인하세요.',
    ],
    lost: ['다른 견적이 선택됐어요', '앱의 내 입찰에서 순위를 확인해 보세요.'],
    expired: ['선택 없이 종료됐어요', '고객이 견적을 선택하지 않았어요.'],
    approved: [
      '가입 신청이 승인됐어요',
      '앱에서 견적 요청을 확인하고 입찰을 시작하세요.',
    ],
    rejected: [
      '가입 신청이 반려됐어요',
      '앱에서 내용을 수정해 다시 제출할 수 있어요.',
    ],
    suspended: [
      '계정 이용이 정지됐어요',
      '입찰은 고객에게 보이지 않고, 진행 중인 거래는 멈춰요. 문의처는 앱에서 확인하세요.',
    ],
    reinstated: [
      '이용 정지가 해제됐어요',
      '입찰과 고객 관리를 다시 시작할 수 있어요.',
    ],
    byCustomer: [
      '고객이 거래를 취소했어요',
      '자세한 내용은 앱의 고객 탭에서 확인하세요.',
    ],
    byReviewer: [
      '운영팀이 거래를 취소했어요',
      '자세한 내용은 앱의 고객 탭에서 확인하세요.',
    ],
  },
};

const labels = {
  en: { sender: 'Chulgo', reason: 'Reason' },
  ko: { sender: '출고', reason: '사유' },
};

/** It never holds the customer's contact, which is read only in the app. */
export function notificationLetter(
  { result, brand, model, reason }: Notification,
  language: Language,
): Letter {
  const [news, next] = wordings[language][result];
  const headline = brand
    ? `${news}: ${brandLabel(brand, language)} ${model}`
    : news;
  return {
    subject: `[${labels[language].sender}] ${headline}`,
    text: [headline, reason && `${labels[language].reason}: ${reason}`, next]
      .filter(Boolean)
      .join('\n\n'),
  };
}
