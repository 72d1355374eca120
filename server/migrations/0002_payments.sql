-- A payment outlives its event and its host, so that an open store transaction can be finished.
CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The event comes first, as in inbox_items.
  event_id uuid REFERENCES events ON DELETE SET NULL,
  host_id uuid REFERENCES hosts ON DELETE SET NULL,
  from_tier integer NOT NULL,
  tier integer NOT NULL CHECK (tier IN (25, 75, 150, 300) AND tier > from_tier),
  product_id text NOT NULL,
  amount_minor integer NOT NULL CHECK (amount_minor >= 0),
  currency text NOT NULL,
  provider_ref text UNIQUE,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'paid', 'failed', 'refunded')),
  created_at timestamptz NOT NULL,
  CHECK ((provider_ref IS NOT NULL) = (status IN ('paid', 'refunded')))
);
CREATE INDEX ON payments (event_id);
CREATE INDEX ON payments (host_id);

-- The store's latest refund status of a transaction. It can arrive before the transaction's receipt.
CREATE TABLE store_refunds (
  provider_ref text PRIMARY KEY,
  is_refunded boolean NOT NULL,
  signed_at timestamptz NOT NULL
);
