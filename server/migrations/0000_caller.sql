CREATE SCHEMA app;
GRANT USAGE ON SCHEMA app, public TO chulgo_dealer, chulgo_reviewer, chulgo_partner;

CREATE FUNCTION app.caller_id() RETURNS uuid LANGUAGE sql STABLE AS $$
  SELECT nullif(current_setting('app.caller_id', true), '')::uuid
$$;

-- A version 7 UUID. It starts with the time, so recent rows share index pages.
CREATE FUNCTION app.new_id(made_at timestamptz DEFAULT clock_timestamp()) RETURNS uuid
LANGUAGE sql AS $$
  SELECT overlay(
    translate(gen_random_uuid()::text, '-', '')
    PLACING lpad(to_hex((date_part('epoch', made_at) * 1000)::bigint), 12, '0') || '7' FROM 1
  )::uuid
$$;

-- What a search is indexed by. Trigrams would miss Korean's many words of two syllables.
CREATE FUNCTION app.letter_pairs(words text) RETURNS text[] LANGUAGE sql IMMUTABLE
RETURN ARRAY(SELECT substr(words, place, 2) FROM generate_series(1, length(words) - 1) place);

-- Aborts the transaction. The server answers with this API error code.
CREATE FUNCTION app.refuse(code text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION USING ERRCODE = 'CH001', MESSAGE = code;
END $$;

-- Finds who holds a token, refuses them unless their standing is allowed, and
-- takes their restricted role until the transaction ends.
CREATE FUNCTION app.enter(hash text, allowed text[], OUT id uuid, OUT standing text)
LANGUAGE plpgsql AS $$
DECLARE
  kind text;
  last_used timestamptz;
  applied text;
BEGIN
  SELECT a.id, a.role, CASE a.role WHEN 'dealer' THEN a.status ELSE a.role END, s.last_used_at
  INTO id, kind, standing, last_used
  FROM public.sessions s JOIN public.accounts a ON a.id = s.account_id
  WHERE s.token_hash = hash AND a.deleted_at IS NULL;

  IF NOT FOUND THEN
    SELECT p.id, 'partner', 'partner' INTO id, kind, standing
    FROM public.partners p WHERE p.key_hash = hash;
    IF NOT FOUND THEN
      PERFORM app.refuse('unauthenticated');
    END IF;
  -- Use is noted every five minutes, so that most reads write nothing.
  ELSIF last_used < now() - interval '5 minutes' THEN
    IF last_used < now() - (CASE kind WHEN 'reviewer' THEN interval '12 hours' ELSE interval '720 hours' END) THEN
      PERFORM app.refuse('unauthenticated');
    END IF;
    UPDATE public.sessions SET last_used_at = now() WHERE token_hash = (
      SELECT token_hash FROM public.sessions WHERE token_hash = hash FOR UPDATE SKIP LOCKED
    );
  END IF;

  IF standing <> ALL (allowed) THEN
    PERFORM app.refuse(CASE
      WHEN kind <> 'dealer' OR allowed <@ '{reviewer,partner}' THEN 'forbidden'
      WHEN standing = 'suspended' THEN 'suspended'
      WHEN standing = 'approved' THEN 'conflict'
      ELSE 'not_approved'
    END);
  END IF;

  -- An assignment, because PERFORM would start the executor.
  applied := set_config('app.caller_id', id::text, true)
    || set_config('app.caller_standing', standing, true)
    || set_config('role', 'chulgo_' || kind, true);
END $$;
