import type { FeedRow, Language, Notification } from '@chulgo/domain';
import type { StreamSignal } from '../api/stream';
import type { PushMessage } from '../device/push';
import { i18n } from '../i18n';
import { formats } from '../i18n/useFormat';

const selectionResults = ['selected', 'lost', 'expired'] as const;

function newRequestMessage(row: FeedRow, language: Language): PushMessage {
  const t = i18n.getFixedT(language);
  const format = formats[language];
  return {
    id: row.id,
    type: 'newRequest',
    title: t('push.newRequest', { vehicle: format.vehicle(row) }),
    body: [
      t(`labels.product.${row.productType}`),
      format.priceRange(row.priceMin, row.priceMax),
      format.region(row.region),
    ].join(' · '),
    requestId: row.id,
    dealId: null,
  };
}

function selectionMessage(
  notice: Notification,
  language: Language,
): PushMessage | null {
  const { id, requestId, dealId, brand, model } = notice;
  const result = selectionResults.find(each => each === notice.result);
  if (!result || !requestId || !brand || !model) {
    return null;
  }
  const t = i18n.getFixedT(language);
  const vehicle = formats[language].vehicle({ brand, model });
  return {
    id,
    type: 'selection',
    title: t(`push.${result}.title`),
    body: t(`push.${result}.body`, { vehicle }),
    requestId,
    dealId,
  };
}

/** The notification that an event deserves, if any. */
export function pushMessageFor(
  signal: StreamSignal,
  specialtyBrands: string[],
  language: Language,
): PushMessage | null {
  if (
    signal.event === 'newRequest' &&
    specialtyBrands.includes(signal.data.brand)
  ) {
    return newRequestMessage(signal.data, language);
  }
  return signal.event === 'selection'
    ? selectionMessage(signal.data, language)
    : null;
}
