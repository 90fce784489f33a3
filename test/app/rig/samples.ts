import { randomUUID } from 'node:crypto';

export const start = Date.parse('2027-01-08T01:00:00Z');
export const at = seconds => new Date(start + seconds * 1000).toISOString();

export function aDealer(changes = {}) {
  const id = randomUUID();
  return {
    id,
    authId: id,
    role: 'dealer',
    status: 'approved',
    name: '김민준',
    email: 'minjun@example.com',
    emailConfirmed: true,
    phone: '01012345678',
    dealership: '강남지점',
    brandAffiliation: 'Hyundai',
    specialtyBrands: ['Hyundai'],
    intro: '',
    photoUrl: null,
    idCardPath: null,
    revision: 1,
    rejectReason: null,
    suspendReason: null,
    pushOptIn: { newRequest: true, selection: true },
    language: 'en',
    mailMatchingRequests: false,
    submittedAt: at(-9000),
    createdAt: at(-9000),
    ...changes,
  };
}

export function aRequest(changes = {}) {
  return {
    id: randomUUID(),
    productType: 'lease',
    brand: 'Hyundai',
    model: 'Grandeur',
    trim: null,
    priceMin: 40_000_000,
    priceMax: 45_000_000,
    termMonths: 36,
    downPayment: 0,
    downPaymentKind: 'prepayment',
    annualMileageKm: 20_000,
    region: '서울',
    notes: '',
    status: 'open',
    bidCount: 0,
    myBidStatus: null,
    deadline: at(86_400),
    createdAt: at(0),
    ...changes,
  };
}

/** The newest first, a second apart. */
export function manyRequests(count, changes = {}) {
  return Array.from({ length: count }, (_, age) =>
    aRequest({ createdAt: at(-age), ...changes }),
  );
}

export function aDeal(changes = {}) {
  const request = aRequest({ status: 'selected' });
  const ids = { requestId: request.id, dealerId: randomUUID() };
  const bid = {
    ...ids,
    id: randomUUID(),
    status: 'selected',
    revision: 1,
    monthlyPayment: 800_000,
    termMonths: 36,
    discount: 0,
    residualValue: 18_000_000,
    residualPct: 40,
    residualUnit: 'pct',
    services: [
      { type: 'tint', note: '' },
      { type: 'dashcam', note: '' },
    ],
    comment: '',
    totalCost: 28_800_000,
    impliedRatePct: null,
    rank: 1,
    rankOf: 1,
    submittedAt: at(0),
    updatedAt: at(0),
  };
  return {
    ...ids,
    id: randomUUID(),
    bidId: bid.id,
    stage: 'checklist',
    customerInitial: '서',
    customerName: '이서연',
    customerPhone: '01098765432',
    productType: 'lease',
    brand: 'Hyundai',
    model: 'Grandeur',
    trim: null,
    monthlyPayment: 800_000,
    consultNotes: '',
    contractDate: '2027-01-08',
    deliveryDate: '2027-01-20',
    deliveryDateAccepted: true,
    followUpDate: null,
    checklist: bid.services.map(({ type }) => ({ type, done: false })),
    photoPaths: [],
    cancelReason: null,
    cancelledBy: null,
    timeline: [],
    touchedAt: at(0),
    stageChangedAt: at(0),
    createdAt: at(0),
    bid,
    request,
    ...changes,
  };
}
