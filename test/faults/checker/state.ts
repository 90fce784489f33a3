/** Each query gives the rows that break its rule. A write that was half done would break one. */
const queries = {
  'a selected request has one selected bid and one deal, and any other has none': `
    select r.id, r.status from requests r,
      lateral (select array_remove(array[r.selected_bid_id], null) as ids) chosen
    where (r.status = 'selected') <> (r.selected_bid_id is not null)
      or chosen.ids <> array(select id from bids where request_id = r.id and status = 'selected')
      or chosen.ids <> array(select bid_id from deals where request_id = r.id)`,

  'no bid changed once its request was decided': `
    select b.id, b.revision, b.at, r.at as decided_at
    from witness.bids b join witness.requests r on r.id = b.request_id
    where r.status in ('selected', 'expired') and b.at > r.at`,

  'bids are settled exactly when their request is decided': `
    select b.id, b.status, r.status as request_status
    from bids b join requests r on r.id = b.request_id
    where b.status <> 'withdrawn'
      and (b.status = 'submitted') <> (r.status in ('open', 'closed'))`,

  'a bid is its latest revision, and none was skipped': `
    select b.id, b.revision from bids b
    left join witness.bids w using (id, revision, monthly_payment, comment)
    left join (select id, count(*) from witness.bids group by id) revisions using (id)
    where w.at is null or revisions.count <> b.revision
      or (b.status = 'withdrawn') <> (w.status = 'withdrawn')`,

  'bidCount is right': `
    select id, bid_count from requests r,
      lateral (select coalesce(sum(count), 0) as bid_count from bid_tallies where request_id = r.id) tally
    where bid_count <> (select count(*) from bids where request_id = r.id and status <> 'withdrawn')`,

  'each bidder was notified of the result once': `
    select request_id, account_id, due.result, told.results
    from (
      select request_id, dealer_id as account_id,
        case r.status when 'expired' then 'expired' else b.status end as result
      from bids b join requests r on r.id = b.request_id
      where b.status in ('selected', 'lost')) due
    full join (
      select request_id, account_id, string_agg(result, ',') as results
      from notifications where type = 'selection' group by 1, 2) told using (request_id, account_id)
    where due.result is distinct from told.results`,

  'a deal stands where its timeline ends': `
    select id, stage from deals d
    where stage <> coalesce((
      select "to" from timeline_entries where deal_id = d.id and kind = 'stage'
      order by created_at desc limit 1), 'consultation')`,

  'a review is in the status, the history, the audit log and the inbox': `
    select a.id, a.status, events.count from accounts a,
      lateral (select count(*) from account_events where account_id = a.id) events
    where (a.status = 'suspended') <> (events.count % 2 = 1)
      or events.count <> (select count(*) from audit_log where subject_id = a.id)
      or events.count <> (select count(*) from notifications where account_id = a.id and type = 'review')`,
};

export const stateRules = Object.fromEntries(
  Object.entries(queries).map(([rule, query]) => [
    rule,
    ({ site }) => site.sql(query),
  ]),
);
