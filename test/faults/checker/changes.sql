-- Each committed change, named as the workload names the one that a call asks for.
-- Until `holds_until`, a repeat of the call may be confirmed without a change of its own.
SELECT
  CASE status
    WHEN 'withdrawn' THEN concat_ws(' ', 'withdraw', request_id, dealer_id)
    ELSE concat_ws(' ', 'bid', request_id, dealer_id, monthly_payment, comment)
  END AS change,
  at,
  lead(at, 1, 'infinity') OVER (PARTITION BY id ORDER BY revision) AS holds_until,
  true AS needs_call
FROM witness.bids
UNION ALL
SELECT 'post ' || external_id, at, 'infinity', true FROM witness.requests WHERE status = 'open'
UNION ALL
-- A request that closes with no bids expires by itself.
SELECT 'expire ' || id, CASE WHEN lapsed THEN deadline ELSE at END, 'infinity', NOT lapsed
FROM witness.requests r, LATERAL (
  SELECT at >= deadline AND NOT EXISTS (SELECT FROM bids WHERE request_id = r.id AND status = 'lost')
) AS cause(lapsed)
WHERE status = 'expired'
UNION ALL
SELECT concat_ws(' ', 'select', b.id, b.revision, b.monthly_payment, b.comment), d.created_at, 'infinity', true
FROM deals d JOIN bids b ON b.id = d.bid_id
UNION ALL
SELECT concat_ws(' ', kind, account_id, reason), created_at, created_at, true FROM account_events
UNION ALL
SELECT concat_ws(' ', kind, deal_id, "to", nullif(text, '')), created_at, 'infinity', true FROM timeline_entries
UNION ALL
SELECT 'upload ' || id, created_at, 'infinity', true FROM media
UNION ALL
SELECT concat_ws(' ', 'attach', id, deal_id), attached_at, 'infinity', true FROM media WHERE deal_id IS NOT NULL
