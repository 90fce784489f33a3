-- Each committed change, named as the workload names the one that a call asks for.
-- If it is `repeatable`, its call may be confirmed again with no new change, until it is undone.
SELECT change, at, true AS needs_call, status = 'withdrawn' AS repeatable,
  lead(change) OVER (PARTITION BY id ORDER BY revision) AS undone_by
FROM witness.bids, LATERAL (
  SELECT CASE status
    WHEN 'withdrawn' THEN concat_ws(' ', 'withdraw', request_id, dealer_id)
    ELSE concat_ws(' ', 'bid', request_id, dealer_id, monthly_payment, comment)
  END
) AS named(change)
UNION ALL
SELECT 'post ' || external_id, at, true, true, NULL FROM witness.requests WHERE status = 'open'
UNION ALL
-- A request that closes with no bids expires by itself.
SELECT 'expire ' || id, CASE WHEN lapsed THEN deadline ELSE at END, NOT lapsed, true, NULL
FROM witness.requests r, LATERAL (
  SELECT at >= deadline AND NOT EXISTS (SELECT FROM bids WHERE request_id = r.id AND status = 'lost')
) AS cause(lapsed)
WHERE status = 'expired'
UNION ALL
SELECT concat_ws(' ', 'select', b.id, b.revision, b.monthly_payment, b.comment), d.created_at, true, true, NULL
FROM deals d JOIN bids b ON b.id = d.bid_id
UNION ALL
SELECT concat_ws(' ', kind, account_id, reason), created_at, true, false, NULL FROM account_events
UNION ALL
SELECT concat_ws(' ', kind, deal_id, "to", nullif(text, '')), created_at, true, true, NULL FROM timeline_entries
UNION ALL
SELECT 'upload ' || id, created_at, true, true, NULL FROM media
UNION ALL
SELECT concat_ws(' ', 'attach', id, deal_id), attached_at, true, true, NULL FROM media WHERE deal_id IS NOT NULL
