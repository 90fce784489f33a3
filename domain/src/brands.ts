import { limits } from './limits';
import { requiredText, searchForm } from './text';

/** Each row is the stored name, the Korean name, then other usual spellings. */
const catalogue: readonly (readonly [string, string, ...string[]])[] = [
  ['Hyundai', '현대', '현대차', '현대자동차', 'Hyundai Motor'],
  ['Kia', '기아', '기아차', '기아자동차', 'Kia Motors'],
  ['Genesis', '제네시스'],
  [
    'KGM',
    'KG모빌리티',
    'KG Mobility',
    '케이지모빌리티',
    '쌍용',
    '쌍용자동차',
    'SsangYong',
  ],
  [
    'Renault',
    '르노',
    '르노코리아',
    '르노삼성',
    'Renault Korea',
    'Renault Samsung',
  ],
  ['Chevrolet', '쉐보레', '시보레', '셰보레', 'Chevy'],
  ['BMW', 'BMW', '비엠더블유', '비엠'],
  [
    'Mercedes-Benz',
    '벤츠',
    '메르세데스-벤츠',
    '메르세데스',
    'Mercedes',
    'Benz',
  ],
  ['Tesla', '테슬라'],
  ['Volvo', '볼보'],
  ['Lexus', '렉서스'],
  ['Audi', '아우디'],
  ['Toyota', '토요타', '도요타'],
  ['Porsche', '포르쉐', '포르셰'],
  ['Volkswagen', '폭스바겐', '폴크스바겐', 'VW'],
  ['MINI', '미니'],
  ['Land Rover', '랜드로버'],
  ['BYD', 'BYD', '비야디', '비와이디'],
  ['Polestar', '폴스타'],
  ['Ford', '포드'],
  ['Jeep', '지프'],
  ['Honda', '혼다'],
  ['Lincoln', '링컨'],
  ['Peugeot', '푸조'],
  ['Cadillac', '캐딜락'],
  ['GMC', 'GMC', '지엠씨'],
  ['Jaguar', '재규어'],
  ['Maserati', '마세라티'],
  ['Bentley', '벤틀리'],
  ['Lamborghini', '람보르기니'],
  ['Ferrari', '페라리'],
  ['Rolls-Royce', '롤스로이스'],
  ['Aston Martin', '애스턴마틴'],
  ['McLaren', '맥라렌'],
  ['Lotus', '로터스'],
];

const rowBySpelling = new Map(
  catalogue.flatMap(row => row.map(name => [searchForm(name), row] as const)),
);

/** The brands sold in Korea, the best-selling first. */
export const knownBrands = catalogue.map(([name]) => name);

/** Every usual spelling of a brand. An unknown brand has only the one given. */
export function brandSpellings(brand: string): readonly [string, ...string[]] {
  return rowBySpelling.get(searchForm(brand)) ?? [brand];
}

export function brandLabel(brand: string, language: string): string {
  const [name, korean = name] = brandSpellings(brand);
  return language === 'ko' ? korean : name;
}

export const brandSchema = requiredText(limits.name).overwrite(
  typed => brandSpellings(typed)[0],
);
