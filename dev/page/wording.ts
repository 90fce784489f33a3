import {
  kstDate,
  kstTime,
  type ProductType,
  type RequestStatus,
  type ServiceType,
  type Stage,
} from '@chulgo/domain';

export const productNames: Record<ProductType, string> = {
  lease: 'Lease',
  rental: 'Rental',
  instalment: 'Instalment',
};

export const statusNames: Record<RequestStatus, string> = {
  open: 'Open',
  closed: 'Awaits a choice',
  selected: 'Selected',
  expired: 'Expired',
};

export const serviceNames: Record<ServiceType, string> = {
  tint: 'Tint',
  dashcam: 'Dashcam',
  ppf: 'Paint film',
  coating: 'Coating',
};

export const stageNames: Record<Stage, string> = {
  consultation: 'In consultation',
  contract: 'Signing the contract',
  deliveryDate: 'Setting the delivery date',
  checklist: 'Fitting the services',
  photos: 'Being handed over',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

export const won = (amount: number) => `₩${amount.toLocaleString('en')}`;

export const when = (instant: string) =>
  `${kstDate(instant)} ${kstTime(instant)} KST`;
