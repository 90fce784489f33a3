import { randomUUID } from 'node:crypto';
import { dayMs, kstDate, type Stage } from '@chulgo/domain';
import type { deals, timelineEntries } from '../../server/src/db/schema';
import { newDeal } from '../../server/src/deals/newDeal';
import { chance, oneOf } from '../sample/chance';
import { sampleCustomer } from '../sample/requests';
import { drawnPhoto } from './photos';
import { iso } from './rows';

type DealRow = typeof deals.$inferInsert;
type Entry = typeof timelineEntries.$inferInsert;

/** What the dealer does, so many days after winning. */
interface Step {
  day: number;
  to?: Stage;
  set?: Partial<DealRow>;
  log?: Omit<Entry, 'dealId'>;
}

const consultNotes = [
  '배우자와 색상을 상의한 뒤 연락 주기로 함.',
  '사업자등록증과 소득 서류 요청함. 심사는 하루 예상.',
  '타던 차 매각도 함께 알아봐 달라고 함.',
  '주말 인도 희망. 자택 지하 주차장으로 탁송.',
];

function stepsOf(
  { checklist }: DealRow,
  dateOn: (day: number) => string,
  fallsThrough: boolean,
): Step[] {
  const consultation: Step[] = [
    {
      day: 0.1,
      log: { kind: 'call' },
      set: { consultNotes: oneOf(consultNotes), followUpDate: dateOn(1) },
    },
    { day: 2, to: 'contract', set: { followUpDate: null } },
  ];
  if (fallsThrough) {
    const cancelReason = '금융사 심사가 승인되지 않았습니다.';
    return [
      ...consultation,
      { day: 3, to: 'cancelled', set: { cancelledBy: 'dealer', cancelReason } },
    ];
  }
  const tickFirst = (count: number) => ({
    checklist: checklist.map((item, index) => ({
      ...item,
      done: index < count,
    })),
  });
  return [
    ...consultation,
    { day: 4, to: 'deliveryDate', set: { contractDate: dateOn(4) } },
    { day: 6, log: { kind: 'note', text: '차량 배정 완료. 차대번호 안내함.' } },
    {
      day: 7,
      to: 'checklist',
      set: { deliveryDate: dateOn(10), deliveryDateAccepted: true },
    },
    { day: 8, set: tickFirst(checklist.length - 1) },
    { day: 10, to: 'photos', set: tickFirst(checklist.length) },
    { day: 10.1, to: 'delivered' },
  ];
}

/** A deal won at `wonAt`, played forward to where it would stand now. */
export function playDeal(
  bid: Parameters<typeof newDeal>[0],
  wonAt: number,
  now: number,
) {
  const at = (day: number) => wonAt + day * dayMs;
  const dealId = randomUUID();
  const deal: DealRow = {
    ...newDeal(bid, sampleCustomer()),
    id: dealId,
    stage: 'consultation',
    createdAt: iso(wonAt),
    stageChangedAt: iso(wonAt),
  };
  const timeline: Entry[] = [];
  const fallsThrough = at(14) < now && chance(0.1);
  const steps = stepsOf(deal, day => kstDate(at(day)), fallsThrough);

  for (const { day, to, set, log } of steps.filter(
    step => at(step.day) <= now,
  )) {
    const createdAt = iso(at(day));
    Object.assign(deal, set, { touchedAt: createdAt });
    if (log) {
      timeline.push({ ...log, dealId, createdAt });
    }
    if (to) {
      timeline.push({ kind: 'stage', from: deal.stage, to, dealId, createdAt });
      deal.stage = to;
      deal.stageChangedAt = createdAt;
    }
  }

  const photos =
    deal.stage === 'delivered'
      ? [{ ...drawnPhoto('carSide', bid.dealerId, at(10)), dealId }]
      : [];
  return { deal, timeline, photos };
}
