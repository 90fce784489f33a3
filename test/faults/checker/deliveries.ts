// A dealer is mailed no result while suspended, so one who was reinstated since is owed none.
const mailsDue = `
  select a.email, n.model from notifications n join accounts a on a.id = n.account_id
  where n.type = 'selection' and not exists (
    select from account_events where account_id = a.id and created_at > n.created_at)`;

const webhooksDue = `
  select concat_ws(' ', request_id, id, revision) as news from witness.bids
  union all
  select concat_ws(' ', id, 'request.' || status) from witness.requests where status in ('closed', 'expired')
  union all
  select request_id || ' consultation' from deals
  union all
  select concat_ws(' ', request_id, "to")
  from timeline_entries t join deals d on d.id = t.deal_id where kind = 'stage'`;

const newsOf = ({ type, data }) =>
  data.bidId
    ? `${data.requestId} ${data.bidId} ${data.revision}`
    : `${data.requestId} ${data.stage ?? type}`;

/** These hold once the queues are empty. */
export const deliveryRules = {
  async 'each result was mailed'({ site }) {
    const mailed = new Set(
      site.mails.map(({ to, subject }) => `${to} ${/Model \d+/.exec(subject)}`),
    );
    return (await site.sql(mailsDue)).filter(
      ({ email, model }) => !mailed.has(`${email} ${model}`),
    );
  },

  async 'the partner heard of each change, and of nothing else'({ site }) {
    const { receiver, sql } = site;
    const heard = new Set(
      receiver.calls.map(({ body }) => newsOf(JSON.parse(body))),
    );
    const due = new Set((await sql(webhooksDue)).map(({ news }) => news));
    return [...due, ...heard]
      .filter(news => due.has(news) !== heard.has(news))
      .map(news => ({ news, heard: heard.has(news) }));
  },

  async 'each photo can be read'({ site }) {
    const unread = [];
    for (const photo of await site.sql('select id, owner_id from media')) {
      const owner = site.dealers.find(({ id }) => id === photo.owner_id);
      const { status } = await owner.get(`/media/${photo.id}`);
      if (status !== 200) {
        unread.push({ ...photo, status });
      }
    }
    return unread;
  },
};
