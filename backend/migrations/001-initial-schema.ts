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
`;
