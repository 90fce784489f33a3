import { randomBytes } from 'node:crypto';

export const randomName = prefix =>
  `${prefix}_${randomBytes(6).toString('hex')}`;

export const randomPassword = () => randomBytes(15).toString('base64url');

export const inSeconds = seconds =>
  new Date(Date.now() + seconds * 1000).toISOString();

export const sampleRequest = (fields = {}) => ({
  externalId: randomName('request'),
  customerId: randomName('customer'),
  productType: 'lease',
  brand: 'Hyundai',
  model: 'Grandeur',
  trim: 'Calligraphy',
  priceMin: 45_000_000,
  priceMax: 50_000_000,
  termMonths: 36,
  downPayment: 0,
  annualMileageKm: 20_000,
  region: '서울 강남구',
  deadline: inSeconds(3 * 3600),
  ...fields,
});

/** On `sampleRequest`, this is a 6% lease. */
export const sampleBid = (fields = {}) => ({
  monthlyPayment: 885_548,
  discount: 0,
  termMonths: 36,
  services: [],
  comment: '',
  ...('residualValue' in fields ? {} : { residualPct: 50 }),
  ...fields,
});

export const sampleCustomer = (fields = {}) => ({
  familyName: '김',
  givenName: '민준',
  phone: '010-9876-5432',
  ...fields,
});
