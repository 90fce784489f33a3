import {
  brandLabel,
  kstDate,
  kstTime,
  type Language,
  type QuoteRequest,
} from '@chulgo/domain';
import type { Letter } from '../mail/mailer';

const en = {
  subject: (count: number) =>
    `[Chulgo] ${count} new ${
      count === 1 ? 'request' : 'requests'
    } for your brands`,
  products: { lease: 'Lease', rental: 'Rental', instalment: 'Instalment' },
  closes: (time: string) => `Closes ${time} KST`,
  more: (count: number) => `And ${count} more.`,
  footer: 'Open the app to bid. You can turn this mail off in Profile.',
};

const ko: typeof en = {
  subject: count => `[출고] 전문 브랜드의 새 견적 요청 ${count}건`,
  products: { lease: '리스', rental: '장기렌트', instalment: '할부' },
  closes: time => `${time} 마감`,
  more: count => `외 ${count}건`,
  footer: '앱에서 바로 입찰하세요. 이 메일은 프로필에서 끌 수 있어요.',
};

const wordings = { en, ko };

const won = (amount: number) => `₩${amount.toLocaleString('en')}`;

function describe(
  request: Omit<QuoteRequest, 'bidCount'>,
  language: Language,
): string {
  const { brand, model, productType, priceMin, priceMax, deadline } = request;
  const words = wordings[language];
  return [
    `${brandLabel(brand, language)} ${model} · ${words.products[productType]}`,
    `${won(priceMin)} – ${won(priceMax)} · ${request.region}`,
    words.closes(`${kstDate(deadline)} ${kstTime(deadline)}`),
  ].join('\n');
}

/** Describes the `listed` requests, and counts the rest of `total`. */
export function digestLetter(
  listed: Omit<QuoteRequest, 'bidCount'>[],
  total: number,
  language: Language,
): Letter {
  const words = wordings[language];
  return {
    subject: words.subject(total),
    text: [
      ...listed.map(request => describe(request, language)),
      ...(total > listed.length ? [words.more(total - listed.length)] : []),
      words.footer,
    ].join('\n\n'),
  };
}
