import { and, eq, like, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { disassemble, getChoseong } from 'es-hangul';
import { phoneSchema, searchForm, searchWords } from '@chulgo/domain';
import { deals, requests } from '../db/schema';

// Keyboards join two consonants that are typed in a row: ㅂㅅㅈ arrives as ㅄㅈ.
const typedConsonants = /[ㄱ-ㅎ]+/g;
// In its search form a lone consonant is a conjoining jamo, in the query and the stored text alike.
const loneConsonants = /[\u1100-\u1112]+/;
// A name is often pasted as it is saved among the phone's contacts: 김민준 고객님.
const honorific = /([가-힣]{2}) ?(?:고객님?|님|씨)(?=\s|$)/g;

const holds = (text: SQLWrapper, part: string) =>
  sql`strpos(${text}, ${part}) > 0`;

/** Also finds 김민준 by ㄱㅁㅈ, and by 김ㅁ while it is being typed. */
function nameHolds(word: string): SQL | undefined {
  const parts = loneConsonants.test(word)
    ? [searchForm(getChoseong(word)), ...word.split(loneConsonants)]
    : [word];
  return and(
    ...parts.filter(Boolean).map(part => holds(deals.customerSearchText, part)),
  );
}

function phoneEndsIn(word: string): SQL | undefined {
  return /^\d{2,}$/.test(word)
    ? like(deals.customerPhone, `%${word}`)
    : undefined;
}

/** A phone number however it is punctuated, or words that are each in the name, the phone or the vehicle. */
export function matchesSearch(query: string): SQL | undefined {
  const phone = phoneSchema.safeParse(query).data;
  const words = searchWords(
    query
      .replace(honorific, '$1')
      .replace(typedConsonants, run => disassemble(run)),
  );
  return or(
    phone ? eq(deals.customerPhone, phone) : undefined,
    phoneEndsIn(words.join('')),
    and(
      ...words.map(word =>
        or(
          nameHolds(word),
          phoneEndsIn(word),
          holds(requests.searchText, word),
        ),
      ),
    ),
  );
}
