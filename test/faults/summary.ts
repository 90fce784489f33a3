import { isConfirmed } from './history';

function tally(items, nameOf) {
  const counts = {};
  for (const name of items.map(nameOf)) {
    counts[name] = (counts[name] ?? 0) + 1;
  }
  return counts;
}

export function summaryOf({ seed, site, history }) {
  const { calls, faults, operations } = history;
  const waits = calls
    .filter(({ status }) => status === 503)
    .map(call => call.answeredAt - call.sentAt)
    .sort((a, b) => a - b);
  const waitAt = share => waits[Math.ceil(share * waits.length) - 1];
  return {
    seed,
    seconds: Math.round((calls.at(-1).answeredAt - calls[0].sentAt) / 1000),
    operations,
    answers: tally(calls, ({ status }) => status),
    confirmedWrites: tally(
      calls.filter(call => call.change && isConfirmed(call)),
      ({ change }) => change.split(' ')[0],
    ),
    faults: faults.length,
    faultsByKind: tally(faults, ({ kind }) => kind),
    msTo503: { median: waitAt(0.5), p99: waitAt(0.99), longest: waitAt(1) },
    mails: site.mails.length,
    webhooks: site.receiver.calls.length,
  };
}
