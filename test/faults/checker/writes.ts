import { readFileSync } from 'node:fs';
import { isConfirmed, isInDoubt, isRefused } from '../history';

const changesSql = readFileSync(
  new URL('./changes.sql', import.meta.url),
  'utf8',
);

// Callers and database share this machine's clock, but round it differently.
const notAfter = (earlier, later) => Number(earlier) <= Number(later) + 1;

function byChange(items) {
  const groups = new Map(items.map(({ change }) => [change, []]));
  items.forEach(item => groups.get(item.change).push(item));
  return ({ change }) => groups.get(change) ?? [];
}

export const writeRules = {
  async 'every confirmed write is there'({ site, history }) {
    const madeFor = byChange(await site.sql(changesSql));
    const callsFor = byChange(history.calls.filter(isConfirmed));
    // Calls that overlap may take effect in either order.
    const heldUntil = ({ at, repeatable, undone_by }) => {
      const [undoing] = callsFor({ change: undone_by });
      return repeatable ? undoing?.answeredAt ?? Infinity : at;
    };
    const isThere = call =>
      madeFor(call).some(
        made =>
          notAfter(made.at, call.answeredAt) &&
          notAfter(call.sentAt, heldUntil(made)),
      );
    return history.calls.filter(
      call => call.change && isConfirmed(call) && !isThere(call),
    );
  },

  async 'a refused call wrote nothing, and no call wrote twice'({
    site,
    history,
  }) {
    const changes = await site.sql(changesSql);
    const alike = byChange(changes);
    const callsFor = byChange(history.calls.filter(call => !isRefused(call)));
    // A call in doubt may reach the database long after its caller gave up.
    const wasAskedFor = made =>
      callsFor(made).length >= alike(made).length &&
      callsFor(made).some(
        call =>
          notAfter(call.sentAt, made.at) &&
          (isInDoubt(call) || notAfter(made.at, call.answeredAt)),
      );
    return changes.filter(made => made.needs_call && !wasAskedFor(made));
  },

  async 'no bid was written at or after its deadline'({
    site,
    history,
    market,
  }) {
    const deadlines = new Map(
      market.requests.map(({ id, deadline }) => [
        `/requests/${id}/bid`,
        Date.parse(deadline),
      ]),
    );
    return [
      ...history.calls.filter(
        call => isConfirmed(call) && call.sentAt >= deadlines.get(call.path),
      ),
      ...(await site.sql(`
        select b.id, b.revision, b.updated_at, r.deadline
        from witness.bids b join requests r on r.id = b.request_id
        where b.updated_at >= r.deadline`)),
    ];
  },
};
