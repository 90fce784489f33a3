import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { feedQuerySchema, matchesFilter } from '@chulgo/domain';
import { allPages, ok, outcome } from '../support/client';
import { inSeconds } from '../support/samples';
import { useServer } from '../support/server';

const server = useServer();
let dealer;

const posted = [
  [
    'lease',
    'Hyundai',
    'Grandeur',
    'Calligraphy',
    40,
    50,
    '서울특별시 강남구',
    5,
  ],
  [
    'rental',
    '기아',
    '쏘렌토',
    '하이브리드 시그니처',
    38,
    45,
    'Gyeonggi-do Suwon',
    2,
  ],
  ['instalment', 'bmw', '5 Series', '520i M Sport', 70, 80, '부산', 4],
  ['lease', 'Zeekr', '100%_"X"\\', null, 55, 60, 'Ulleungdo', 1],
  ['rental', 'HYUNDAI', 'Santa Fe', null, 35, 40, 'Seoul', 3],
];

const models = async query =>
  (
    await allPages(
      dealer,
      `/requests?${new URLSearchParams({ limit: 2, ...query })}`,
    )
  ).map(row => row.model);

beforeAll(async () => {
  dealer = await server.dealer();
  const partner = await server.partner();
  const requests = [];
  for (const [
    productType,
    brand,
    model,
    trim,
    min,
    max,
    region,
    hours,
  ] of posted) {
    requests.push(
      await partner.request({
        productType,
        brand,
        model,
        trim,
        region,
        priceMin: min * 1e6,
        priceMax: max * 1e6,
        deadline: inSeconds(hours * 3600),
        notes: '첫 줄\n<b>둘째</b> 😀',
      }),
    );
  }
  await dealer.bid(requests[0]);
  await dealer.bid(requests[1]);
  await dealer.delete(`/requests/${requests[1].id}/bid`);
  await (await server.dealer()).bid(requests[2]);
  await partner.award(dealer, { request: { model: 'Selected' } });
  const late = await partner.request({ model: 'Late' });
  await server.sql('update requests set deadline = now() where id = $1', [
    late.id,
  ]);
});

test.each([
  [{}, [4, 3, 2, 1, 0]],
  [{ sort: 'closing' }, [3, 1, 4, 2, 0]],
  [{ productType: 'lease', brand: '현대' }, [0]],
  [{ brand: 'KIA,ＢＭＷ' }, [2, 1]],
  [{ minPrice: 50_000_000, maxPrice: 55_000_000 }, [3, 0]],
  [{ region: '서울' }, [4, 0]],
  [{ region: 'busan,경기도' }, [2, 1]],
  [{ unbid: true }, [4, 3, 2, 1]],
  [{ q: '그랜저' }, [0]],
  [{ q: 'kia SORENTO hybrid' }, [1]],
  [{ q: '현대산타페' }, [4]],
  [{ q: '5시리즈' }, [2]],
  [{ q: '%' }, [3]],
  [{ q: '"x"\\' }, [3]],
  [{ q: "' or 1=1" }, []],
  [{ brand: '', minPrice: '', q: ' ' }, [4, 3, 2, 1, 0]],
])('the feed for %j', async (query, expected) => {
  expect(await models(query)).toEqual(expected.map(index => posted[index][2]));
});

test('a row is the request as its detail shows it', async () => {
  const { items } = await ok(dealer.get('/requests'));
  expect(items.map(row => row.myBidStatus)).toEqual([
    null,
    null,
    null,
    'withdrawn',
    'submitted',
  ]);
  for (const row of items) {
    const detail = await ok(dealer.get(`/requests/${row.id}`));
    expect(row).toEqual({ ...detail, myBid: undefined, myDealId: undefined });
  }
});

test('the app’s filter and the server’s agree', async () => {
  const { items } = await ok(dealer.get('/requests'));
  const list = values => fc.subarray(values).map(String);
  const filters = fc.record(
    {
      productType: list(['lease', 'rental', 'instalment']),
      brand: list(['현대', 'Kia', 'BMW', 'Zeekr']),
      region: list(['서울', 'Gyeonggi', '부산광역시', 'ulleung']),
      minPrice: fc
        .integer({ min: 30, max: 55 })
        .map(million => `${million}000000`),
      maxPrice: fc
        .integer({ min: 55, max: 80 })
        .map(million => `${million}000000`),
      q: fc.constantFrom('e', '현대', 's 5', '시그니처'),
      unbid: fc.constantFrom('true', 'false'),
    },
    { requiredKeys: [] },
  );
  await fc.assert(
    fc.asyncProperty(filters, async query => {
      const kept = items.filter(row =>
        matchesFilter(row, feedQuerySchema.parse(query)),
      );
      expect(await models(query)).toEqual(kept.map(row => row.model));
    }),
    { seed: 11, numRuns: 80 },
  );
});

test.each([
  'cursor=abc',
  'limit=101',
  'limit=0',
  'minPrice=2&maxPrice=1',
  'productType=boat',
  'q=%00',
])('%s is refused', async query => {
  expect(await outcome(dealer.get(`/requests?${query}`))).toBe('422 invalid');
});
