-- The product keeps only a row's latest state. This keeps each one that was committed, for the checker.
CREATE SCHEMA witness;
CREATE TABLE witness.bids (at timestamptz, LIKE bids);
CREATE TABLE witness.requests (at timestamptz, LIKE requests);

CREATE FUNCTION witness.note() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER AS $$
BEGIN
  IF TG_TABLE_NAME = 'bids' THEN
    -- A repeated call rewrites the row as it was.
    INSERT INTO witness.bids SELECT clock_timestamp(), NEW.* WHERE NEW IS DISTINCT FROM OLD;
  ELSE
    INSERT INTO witness.requests SELECT clock_timestamp(), NEW.*;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER witnessed AFTER INSERT OR UPDATE OF revision ON bids
FOR EACH ROW EXECUTE FUNCTION witness.note();

CREATE TRIGGER witnessed AFTER INSERT OR UPDATE OF status ON requests
FOR EACH ROW EXECUTE FUNCTION witness.note();
