-- The same guards as before in fewer statements: starting one costs more than running it.
-- A call is an assignment, because PERFORM would start the executor.

-- Lets this transaction write the caller's bid on a request. The clock is read
-- once the lock is held, so a bid that waited past the deadline is late.
CREATE OR REPLACE FUNCTION app.admit_bid(request uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = '' AS $$
DECLARE
  closes_at timestamptz;
  stored_status text;
  judged_at timestamptz;
  obstacle text;
  applied text;
BEGIN
  -- A deletion or suspension either waits for this bid or is obeyed by it. The
  -- dealer is locked before the request, as a deletion and a selection lock them.
  SELECT CASE WHEN deleted_at IS NOT NULL THEN 'unauthenticated' WHEN status = 'suspended' THEN 'suspended' END
  INTO obstacle FROM public.accounts WHERE id = app.caller_id() FOR SHARE;
  IF obstacle IS NOT NULL THEN
    PERFORM app.refuse(obstacle);
  END IF;

  -- Bids share the request's lock, so they reach the disk together; a decision takes it alone.
  -- Sharers of a row lock can overtake a waiting decision. The advisory lock keeps them in line.
  applied := pg_advisory_xact_lock_shared(uuid_hash_extended(request, 0));
  SELECT deadline, status INTO closes_at, stored_status FROM public.requests WHERE id = request FOR KEY SHARE;
  judged_at := date_trunc('milliseconds', clock_timestamp());

  IF closes_at IS NULL THEN
    PERFORM app.refuse('not_found');
  ELSIF judged_at >= closes_at THEN
    PERFORM app.refuse('deadline_passed');
  ELSIF stored_status <> 'open' THEN
    PERFORM app.refuse('request_closed');
  END IF;

  applied := set_config('app.admitted_request', request::text, true)
    || set_config('app.admitted_at', judged_at::text, true);
END $$;

-- Whoever changes a bid, the request's count follows and its partner is told.
CREATE OR REPLACE FUNCTION app.after_bid_revision() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = '' AS $$
DECLARE
  change integer := (NEW.status <> 'withdrawn')::integer
    - coalesce(OLD.status <> 'withdrawn', false)::integer;
  queued text;
BEGIN
  IF change <> 0 THEN
    UPDATE public.bid_tallies SET count = count + change WHERE ctid = (
      SELECT ctid FROM public.bid_tallies WHERE request_id = NEW.request_id LIMIT 1 FOR UPDATE SKIP LOCKED
    );
    IF NOT FOUND THEN
      INSERT INTO public.bid_tallies VALUES (NEW.request_id, change);
    END IF;
  END IF;
  queued := app.queue_webhook(
    NEW.request_id,
    CASE change WHEN 1 THEN 'bid.submitted' WHEN 0 THEN 'bid.updated' ELSE 'bid.withdrawn' END,
    jsonb_build_object('bidId', NEW.id, 'revision', NEW.revision)
  );
  RETURN NULL;
END $$;
