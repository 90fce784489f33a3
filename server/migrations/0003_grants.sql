-- Policies choose the rows that a role may touch. These grants choose the commands and columns.

REVOKE EXECUTE ON ALL FUNCTIONS IN SCHEMA app FROM PUBLIC;
GRANT EXECUTE ON FUNCTION app.caller_id, app.new_id, app.enqueue, app.queue_webhook
  TO chulgo_dealer, chulgo_reviewer, chulgo_partner;
GRANT EXECUTE ON FUNCTION app.admit_bid, app.kst_midnight TO chulgo_dealer;
GRANT EXECUTE ON FUNCTION app.letter_pairs TO chulgo_dealer, chulgo_reviewer;
GRANT EXECUTE ON FUNCTION app.hold_approved_dealer TO chulgo_partner;

-- Accounts
GRANT SELECT ON accounts TO chulgo_dealer, chulgo_reviewer;
GRANT UPDATE (
  language, name, phone, dealership, brand_affiliation, specialty_brands, intro, photo_id,
  id_card_id, id_card_hash, status, revision, earlier_application, reject_reason, submitted_at,
  push_opt_in, mail_matching_requests
) ON accounts TO chulgo_dealer;
GRANT UPDATE (language, status, reject_reason, suspend_reason, first_approved_at, earlier_application)
  ON accounts TO chulgo_reviewer;
GRANT SELECT (id, status, name, dealership, intro, specialty_brands, photo_id)
  ON accounts TO chulgo_partner;
GRANT INSERT ON account_events, audit_log TO chulgo_dealer, chulgo_reviewer;
GRANT SELECT ON account_events, suspension_marks TO chulgo_reviewer;

-- Requests
GRANT SELECT (
  id, product_type, brand, model, "trim", price_min, price_max, term_months, down_payment,
  down_payment_kind, annual_mileage_km, region, region_key, search_text, notes, deadline, status,
  created_at
) ON requests TO chulgo_dealer;
GRANT SELECT (id, brand, model) ON requests TO chulgo_reviewer;
GRANT SELECT, INSERT, UPDATE (status, selected_bid_id) ON requests TO chulgo_partner;
GRANT SELECT ON bid_tallies TO chulgo_dealer, chulgo_partner;
GRANT SELECT ON request_tallies TO chulgo_dealer;

-- Bids
GRANT SELECT, INSERT, UPDATE (
  monthly_payment, residual_value, residual_pct, residual_unit, discount, term_months, services,
  comment, status, revision, updated_at
) ON bids TO chulgo_dealer;
GRANT SELECT, UPDATE (status, rank, rank_of) ON bids TO chulgo_partner;
GRANT SELECT, INSERT, UPDATE, DELETE ON templates TO chulgo_dealer;

-- Deals. Only the dealer reads a customer's contact and the notes.
GRANT SELECT, UPDATE (
  consult_notes, contract_date, delivery_date, delivery_date_accepted, follow_up_date, checklist,
  touched_at
) ON deals TO chulgo_dealer;
GRANT SELECT (
  id, bid_id, request_id, dealer_id, stage, contract_date, delivery_date, cancel_reason,
  cancelled_by, stage_changed_at, created_at
) ON deals TO chulgo_reviewer, chulgo_partner;
GRANT UPDATE (stage, stage_changed_at, cancel_reason, cancelled_by)
  ON deals TO chulgo_dealer, chulgo_reviewer, chulgo_partner;
GRANT INSERT ON deals TO chulgo_partner;
GRANT SELECT ON timeline_entries TO chulgo_dealer;
GRANT INSERT ON timeline_entries TO chulgo_dealer, chulgo_reviewer, chulgo_partner;

-- Photos
GRANT SELECT ON media TO chulgo_dealer, chulgo_reviewer, chulgo_partner;
GRANT INSERT, UPDATE (attached_at, deal_id) ON media TO chulgo_dealer;

-- Notifications
GRANT SELECT, UPDATE (read_at) ON notifications TO chulgo_dealer;
GRANT SELECT, INSERT ON notifications TO chulgo_reviewer, chulgo_partner;
