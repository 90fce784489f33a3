-- Each SECURITY DEFINER function lends a caller one narrow power of the owner's.

CREATE FUNCTION app.enqueue(job text, payload json) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = '' AS $$
BEGIN
  PERFORM graphile_worker.add_job(job, payload);
END $$;

CREATE FUNCTION app.queue_webhook(request uuid, webhook_type text, details jsonb) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = '' AS $$
BEGIN
  INSERT INTO public.webhooks (partner_id, type, data)
  SELECT p.id, webhook_type, details || jsonb_build_object('requestId', r.id, 'externalId', r.external_id)
  FROM public.requests r JOIN public.partners p ON p.id = r.partner_id
  WHERE r.id = request AND p.webhook_url IS NOT NULL AND p.key_hash IS NOT NULL;
END $$;

-- Lets this transaction write the caller's bid on a request. The clock is read
-- once the lock is held, so a bid that waited past the deadline is late.
CREATE FUNCTION app.admit_bid(request uuid) RETURNS void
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
  PERFORM pg_advisory_xact_lock_shared(uuid_hash_extended(id, 0)) FROM public.requests WHERE id = request FOR KEY SHARE;
  SELECT deadline, status INTO closes_at, stored_status FROM public.requests WHERE id = request;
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

-- Keeps a dealer from being suspended or deleted until the transaction ends.
CREATE FUNCTION app.hold_approved_dealer(dealer uuid) RETURNS boolean
LANGUAGE sql SECURITY DEFINER SET search_path = '' AS $$
  SELECT status = 'approved' AND deleted_at IS NULL
  FROM public.accounts WHERE id = dealer FOR SHARE
$$;

-- Whoever changes a bid, the request's count follows and its partner is told.
CREATE FUNCTION app.after_bid_revision() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = '' AS $$
DECLARE
  change integer := (NEW.status <> 'withdrawn')::integer
    - coalesce(OLD.status <> 'withdrawn', false)::integer;
  free_tally tid;
BEGIN
  IF change <> 0 THEN
    SELECT ctid INTO free_tally FROM public.bid_tallies
    WHERE request_id = NEW.request_id LIMIT 1 FOR UPDATE SKIP LOCKED;
    IF FOUND THEN
      UPDATE public.bid_tallies SET count = count + change WHERE ctid = free_tally;
    ELSE
      INSERT INTO public.bid_tallies VALUES (NEW.request_id, change);
    END IF;
  END IF;
  PERFORM app.queue_webhook(
    NEW.request_id,
    CASE change WHEN 1 THEN 'bid.submitted' WHEN 0 THEN 'bid.updated' ELSE 'bid.withdrawn' END,
    jsonb_build_object('bidId', NEW.id, 'revision', NEW.revision)
  );
  RETURN NULL;
END $$;

CREATE TRIGGER placed AFTER INSERT ON bids
FOR EACH ROW EXECUTE FUNCTION app.after_bid_revision();

CREATE TRIGGER revised AFTER UPDATE OF revision ON bids
FOR EACH ROW WHEN (OLD.revision <> NEW.revision) EXECUTE FUNCTION app.after_bid_revision();

CREATE FUNCTION app.kst_midnight(instant timestamptz) RETURNS timestamptz LANGUAGE sql IMMUTABLE
RETURN date_bin('24 hours', instant, '2000-01-01 00:00+09');

CREATE FUNCTION app.tally_request() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = '' AS $$
BEGIN
  UPDATE public.request_tallies SET count = count - 1
  WHERE brand = OLD.brand AND day_start = app.kst_midnight(OLD.created_at);
  IF TG_OP <> 'DELETE' THEN
    INSERT INTO public.request_tallies AS tally VALUES (NEW.brand, app.kst_midnight(NEW.created_at), 1)
    ON CONFLICT (brand, day_start) DO UPDATE SET count = tally.count + 1;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER tallied AFTER INSERT OR UPDATE OF brand, created_at OR DELETE ON requests
FOR EACH ROW EXECUTE FUNCTION app.tally_request();

CREATE FUNCTION app.refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log
FOR EACH STATEMENT EXECUTE FUNCTION app.refuse_change();
