import { searchForm } from './text';

/** Each row is the short Korean name, the English name, then other usual spellings. */
const provinces: readonly (readonly [string, string, ...string[]])[] = [
  ['서울', 'Seoul', '서울특별시', '서울시'],
  ['경기', 'Gyeonggi', '경기도', 'Gyeonggi-do'],
  ['인천', 'Incheon', '인천광역시', '인천시'],
  ['부산', 'Busan', '부산광역시', '부산시'],
  ['대구', 'Daegu', '대구광역시', '대구시'],
  ['대전', 'Daejeon', '대전광역시', '대전시'],
  ['광주', 'Gwangju', '광주광역시'],
  ['울산', 'Ulsan', '울산광역시', '울산시'],
  ['세종', 'Sejong', '세종특별자치시', '세종시'],
  ['강원', 'Gangwon', '강원특별자치도', '강원도', 'Gangwon-do'],
  ['충북', 'Chungbuk', '충청북도', 'Chungcheongbuk-do'],
  ['충남', 'Chungnam', '충청남도', 'Chungcheongnam-do'],
  ['전북', 'Jeonbuk', '전북특별자치도', '전라북도', 'Jeollabuk-do'],
  ['전남', 'Jeonnam', '전라남도', 'Jeollanam-do'],
  ['경북', 'Gyeongbuk', '경상북도', 'Gyeongsangbuk-do'],
  ['경남', 'Gyeongnam', '경상남도', 'Gyeongsangnam-do'],
  ['제주', 'Jeju', '제주특별자치도', '제주도', 'Jeju-do'],
];

const longestSpellingFirst = provinces
  .flatMap(row =>
    row.map(name => ({ spelling: searchForm(name), short: row[0] })),
  )
  .sort((a, b) => b.spelling.length - a.spelling.length);

export const knownRegions = provinces.map(([short]) => short);

export function regionLabel(region: string, language: string): string {
  const english = provinces.find(([short]) => short === region)?.[1];
  return language === 'ko' ? region : english ?? region;
}

/**
 * A region is plain text. Its key starts with the province's short name, so a
 * filter on `Seoul` is a prefix of the key of `서울특별시 강남구`.
 */
export function regionKey(region: string): string {
  const plain = searchForm(region);
  const province = longestSpellingFirst.find(({ spelling }) =>
    plain.startsWith(spelling),
  );
  return province
    ? province.short + plain.slice(province.spelling.length)
    : plain;
}
