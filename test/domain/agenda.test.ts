import { expect, test } from 'vitest';
import { agendaOf, steps } from '@chulgo/domain';

const today = '2027-03-01';
const deal = fields => ({
  stage: 'contract',
  createdAt: '2027-01-05T03:00:00Z',
  touchedAt: '2027-02-28T03:00:00Z',
  followUpDate: null,
  deliveryDate: null,
  ...fields,
});

test.each([
  [{}, undefined],
  [{ touchedAt: null }, 'newWin'],
  [{ touchedAt: null, stage: 'cancelled' }, undefined],
  [{ followUpDate: '2027-02-10' }, 'followUp'],
  [{ followUpDate: today, deliveryDate: today }, 'followUp'],
  [{ followUpDate: '2027-03-02' }, undefined],
  [{ deliveryDate: '2027-02-28' }, 'delivery'],
  [{ deliveryDate: '2027-03-02', followUpDate: '2027-03-09' }, 'delivery'],
  [{ deliveryDate: '2027-03-03' }, undefined],
  [{ deliveryDate: today, stage: 'delivered' }, undefined],
  [{ touchedAt: '2027-02-22T14:59:59Z' }, 'quiet'],
  [{ touchedAt: '2027-02-22T15:00:00Z' }, undefined],
  [
    { touchedAt: '2027-02-01T03:00:00Z', followUpDate: '2027-04-01' },
    undefined,
  ],
])('on 1 March, %o is on the agenda as %s', (fields, reason) => {
  const reasons = agendaOf([deal(fields)], today).map(item => item.reason);
  expect(reasons).toEqual(reason ? [reason] : []);
});

test('the longest wait comes first', () => {
  const dates = [today, '2027-02-03', '2027-02-20'];
  const agenda = agendaOf(
    dates.map(followUpDate => deal({ followUpDate })),
    today,
  );
  expect(agenda.map(item => item.date)).toEqual(dates.sort());
});

test('a delivery today passes its gate, and one yesterday does not', () => {
  const missing = deliveryDate =>
    steps.deliveryDate.missing(deal({ deliveryDate }), today);
  expect(missing(today)).toEqual([]);
  expect(missing('2027-02-28')).toEqual(['deliveryDate']);
});
