export const INITIAL_SCHEMA = `
CREATE TABLE households (
  id uuid PRIMARY KEY,
  key_ring bytea,
  is_erased boolean NOT NULL DEFAULT false,
  free_offer_ends_at timestamptz
);

-- A revoked token keeps its row, so that it cannot create a new household.
CREATE TABLE tokens (
  hash bytea PRIMARY KEY,
  household_id uuid NOT NULL REFERENCES households,
  is_revoked boolean NOT NULL DEFAULT false
);

CREATE TABLE backups (
  household_id uuid NOT NULL REFERENCES households,
  name text COLLATE "C" NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  summary bytea NOT NULL,
  content bytea NOT NULL,
  stored_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (household_id, name)
);

CREATE TABLE sync_batches (
  household_id uuid NOT NULL REFERENCES households,
  sequence integer NOT NULL,
  batch_id text NOT NULL,
  content bytea NOT NULL,
  is_snapshot boolean NOT NULL,
  PRIMARY KEY (household_id, sequence)
);

CREATE TABLE staged_snapshot_parts (
  household_id uuid NOT NULL REFERENCES households,
  sequence integer NOT NULL,
  batch_id text NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (household_id, sequence)
);

-- Ciphertext does not compress, and uncompressed values can be read in slices.
ALTER TABLE backups ALTER content SET STORAGE EXTERNAL;
ALTER TABLE sync_batches ALTER content SET STORAGE EXTERNAL;
ALTER TABLE staged_snapshot_parts ALTER content SET STORAGE EXTERNAL;

-- A household has more than one customer after a supporter has joined it.
CREATE TABLE stripe_customers (
  id text PRIMARY KEY,
  household_id uuid NOT NULL REFERENCES households,
  linked_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON stripe_customers (household_id);

-- The result of the last look-up at Stripe.
CREATE TABLE subscriptions (
  household_id uuid PRIMARY KEY REFERENCES households,
  customer_id text NOT NULL REFERENCES stripe_customers ON DELETE CASCADE,
  tier text NOT NULL,
  state text NOT NULL,
  period_ends_at timestamptz NOT NULL
);
CREATE INDEX ON subscriptions (customer_id);

-- The layout that rate-limiter-flexible expects. Counters need not survive a crash.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Returns the token's household, which it creates if the token is unknown. The row lock
-- serializes the household's writes on all servers.
CREATE FUNCTION lock_household(token_hash bytea)
RETURNS TABLE (id uuid, key_ring bytea, is_erased boolean, is_revoked boolean)
LANGUAGE plpgsql AS $$
BEGIN
  WITH new_token AS (
    INSERT INTO tokens (hash, household_id) VALUES (token_hash, gen_random_uuid())
    ON CONFLICT DO NOTHING RETURNING household_id
  )
  INSERT INTO households (id) SELECT household_id FROM new_token;

  RETURN QUERY
  SELECT households.id, households.key_ring, households.is_erased, tokens.is_revoked
  FROM tokens JOIN households ON households.id = tokens.household_id
  WHERE tokens.hash = token_hash FOR NO KEY UPDATE;
END $$;

-- Returns 'stored' or an API error code. As a function, an upload takes one round trip, not five.
CREATE FUNCTION store_backup(
  token_hash bytea, new_name text, new_summary bytea, new_content bytea,
  max_backup_count integer, max_byte_count bigint
) RETURNS text LANGUAGE plpgsql AS $$
DECLARE
  household record;
  is_identical boolean;
  is_full boolean;
BEGIN
  SELECT * INTO STRICT household FROM lock_household(token_hash);
  IF household.is_revoked THEN RETURN 'tokenRevoked'; END IF;
  IF household.is_erased THEN RETURN 'erased'; END IF;

  SELECT content = new_content INTO is_identical
  FROM backups WHERE household_id = household.id AND name = new_name;
  IF FOUND THEN RETURN CASE WHEN is_identical THEN 'stored' ELSE 'alreadyExists' END; END IF;

  SELECT count(*) >= max_backup_count
      OR coalesce(sum(octet_length(content)), 0) + octet_length(new_content) > max_byte_count
  INTO is_full FROM backups WHERE household_id = household.id;
  IF is_full THEN RETURN 'storageFull'; END IF;

  INSERT INTO backups (household_id, name, summary, content)
  VALUES (household.id, new_name, new_summary, new_content);
  RETURN 'stored';
END $$;
`;
