-- Every synced table ends with the same columns:
--   revision         the value of businesses.last_revision that the row's latest write took
--   edited_by        the email of the latest editor
--   field_edited_at  the edit time of each field written after creation; other fields date from created_at
--   deleted_at       set on a tombstone
-- Sync never removes a row. The cascades run when a business is deleted, and reach a table with a
-- required parent through that parent.
--
-- With missing or old statistics, the planner treats all indexes that start with business_id alike,
-- and a foreign key check through the wrong one reads the whole business. So each revision index has
-- an always-true predicate that only the pull query repeats, and no other index starts with business_id.

-- photo_id has no foreign key, here or in products: a record can sync before its photo is uploaded.
CREATE TABLE contacts (
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    id uuid NOT NULL,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    type text NOT NULL CHECK (type IN ('client', 'prospect', 'partner')),
    follow_up_days integer NOT NULL CHECK (follow_up_days BETWEEN 1 AND 3650),
    phone text CHECK (char_length(phone) <= 80),
    notes text CHECK (char_length(notes) <= 5000),
    sponsor_id uuid CHECK (sponsor_id <> id),
    snoozed_until date,
    rank text CHECK (char_length(rank) <= 80),
    photo_id uuid,
    created_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    edited_at timestamptz NOT NULL,
    edited_by text NOT NULL,
    field_edited_at jsonb,
    deleted_at timestamptz,
    PRIMARY KEY (business_id, id),
    FOREIGN KEY (business_id, sponsor_id) REFERENCES contacts ON DELETE CASCADE
);
CREATE INDEX ON contacts (business_id, revision) WHERE revision > 0;
CREATE INDEX ON contacts (sponsor_id, business_id);

CREATE TABLE products (
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    id uuid NOT NULL,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    price numeric NOT NULL CHECK (price >= 0),
    cost numeric NOT NULL CHECK (cost >= 0),
    points numeric NOT NULL CHECK (points >= 0),
    days_per_unit integer NOT NULL CHECK (days_per_unit BETWEEN 0 AND 3650),
    sku text CHECK (char_length(sku) <= 80),
    archived_at timestamptz,
    photo_id uuid,
    created_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    edited_at timestamptz NOT NULL,
    edited_by text NOT NULL,
    field_edited_at jsonb,
    deleted_at timestamptz,
    PRIMARY KEY (business_id, id)
);
CREATE INDEX ON products (business_id, revision) WHERE revision > 0;

CREATE TABLE stock_lots (
    business_id uuid NOT NULL,
    id uuid NOT NULL,
    product_id uuid NOT NULL,
    quantity integer NOT NULL CHECK (quantity BETWEEN 1 AND 999999),
    expires_on date CHECK (expires_on >= received_on),
    received_on date NOT NULL,
    created_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    edited_at timestamptz NOT NULL,
    edited_by text NOT NULL,
    field_edited_at jsonb,
    deleted_at timestamptz,
    PRIMARY KEY (business_id, id),
    FOREIGN KEY (business_id, product_id) REFERENCES products ON DELETE CASCADE
);
CREATE INDEX ON stock_lots (business_id, revision) WHERE revision > 0;
CREATE INDEX ON stock_lots (product_id, business_id);

CREATE TABLE stock_adjustments (
    business_id uuid NOT NULL,
    id uuid NOT NULL,
    lot_id uuid NOT NULL,
    reason text NOT NULL CHECK (reason IN ('gift', 'damaged', 'expired', 'count')),
    qty integer NOT NULL CHECK (qty BETWEEN 0 AND 999999 AND (qty > 0 OR reason = 'count')),
    date date NOT NULL,
    created_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    edited_at timestamptz NOT NULL,
    edited_by text NOT NULL,
    field_edited_at jsonb,
    deleted_at timestamptz,
    PRIMARY KEY (business_id, id),
    FOREIGN KEY (business_id, lot_id) REFERENCES stock_lots ON DELETE CASCADE
);
CREATE INDEX ON stock_adjustments (business_id, revision) WHERE revision > 0;
CREATE INDEX ON stock_adjustments (lot_id, business_id);

-- created_by has no foreign key: a sale stays when the user who recorded it is deleted.
CREATE TABLE sales (
    business_id uuid NOT NULL,
    id uuid NOT NULL,
    contact_id uuid NOT NULL,
    date date NOT NULL,
    source text NOT NULL CHECK (source IN ('manual', 'assistant')),
    deducts_stock boolean NOT NULL,
    unpaid_amount numeric NOT NULL CHECK (unpaid_amount >= 0),
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    edited_at timestamptz NOT NULL,
    edited_by text NOT NULL,
    field_edited_at jsonb,
    deleted_at timestamptz,
    PRIMARY KEY (business_id, id),
    FOREIGN KEY (business_id, contact_id) REFERENCES contacts ON DELETE CASCADE
);
CREATE INDEX ON sales (business_id, revision) WHERE revision > 0;
CREATE INDEX ON sales (contact_id, business_id);

CREATE TABLE sale_lines (
    business_id uuid NOT NULL,
    sale_id uuid NOT NULL,
    line_number integer NOT NULL CHECK (line_number BETWEEN 1 AND 100),
    id uuid NOT NULL,
    product_id uuid NOT NULL,
    qty integer NOT NULL CHECK (qty BETWEEN 1 AND 999999),
    unit_price numeric NOT NULL CHECK (unit_price >= 0),
    unit_cost numeric NOT NULL CHECK (unit_cost >= 0),
    points numeric NOT NULL CHECK (points >= 0),
    PRIMARY KEY (business_id, sale_id, line_number),
    FOREIGN KEY (business_id, sale_id) REFERENCES sales ON DELETE CASCADE,
    FOREIGN KEY (business_id, product_id) REFERENCES products ON DELETE CASCADE
);
CREATE INDEX ON sale_lines (product_id, business_id);

CREATE TABLE payments (
    business_id uuid NOT NULL,
    id uuid NOT NULL,
    contact_id uuid NOT NULL,
    amount numeric NOT NULL CHECK (amount > 0),
    date date NOT NULL,
    created_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    edited_at timestamptz NOT NULL,
    edited_by text NOT NULL,
    field_edited_at jsonb,
    deleted_at timestamptz,
    PRIMARY KEY (business_id, id),
    FOREIGN KEY (business_id, contact_id) REFERENCES contacts ON DELETE CASCADE
);
CREATE INDEX ON payments (business_id, revision) WHERE revision > 0;
CREATE INDEX ON payments (contact_id, business_id);

CREATE TABLE consumptions (
    business_id uuid NOT NULL,
    id uuid NOT NULL,
    product_id uuid NOT NULL,
    qty integer NOT NULL CHECK (qty BETWEEN 1 AND 999999),
    date date NOT NULL,
    created_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    edited_at timestamptz NOT NULL,
    edited_by text NOT NULL,
    field_edited_at jsonb,
    deleted_at timestamptz,
    PRIMARY KEY (business_id, id),
    FOREIGN KEY (business_id, product_id) REFERENCES products ON DELETE CASCADE
);
CREATE INDEX ON consumptions (business_id, revision) WHERE revision > 0;
CREATE INDEX ON consumptions (product_id, business_id);

CREATE TABLE interactions (
    business_id uuid NOT NULL,
    id uuid NOT NULL,
    contact_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('call', 'message', 'visit', 'note')),
    at timestamptz NOT NULL,
    text text CHECK (char_length(text) <= 5000),
    created_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    edited_at timestamptz NOT NULL,
    edited_by text NOT NULL,
    field_edited_at jsonb,
    deleted_at timestamptz,
    PRIMARY KEY (business_id, id),
    FOREIGN KEY (business_id, contact_id) REFERENCES contacts ON DELETE CASCADE
);
CREATE INDEX ON interactions (business_id, revision) WHERE revision > 0;
CREATE INDEX ON interactions (contact_id, business_id);

CREATE TABLE appointments (
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    id uuid NOT NULL,
    title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 5000),
    starts_at timestamptz NOT NULL,
    status text NOT NULL CHECK (status IN ('scheduled', 'done', 'cancelled')),
    contact_id uuid,
    created_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    edited_at timestamptz NOT NULL,
    edited_by text NOT NULL,
    field_edited_at jsonb,
    deleted_at timestamptz,
    PRIMARY KEY (business_id, id),
    FOREIGN KEY (business_id, contact_id) REFERENCES contacts ON DELETE CASCADE
);
CREATE INDEX ON appointments (business_id, revision) WHERE revision > 0;
CREATE INDEX ON appointments (contact_id, business_id);

CREATE TABLE reminders (
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    id uuid NOT NULL,
    text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 5000),
    due_at timestamptz NOT NULL,
    status text NOT NULL CHECK (status IN ('open', 'done')),
    contact_id uuid,
    created_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    edited_at timestamptz NOT NULL,
    edited_by text NOT NULL,
    field_edited_at jsonb,
    deleted_at timestamptz,
    PRIMARY KEY (business_id, id),
    FOREIGN KEY (business_id, contact_id) REFERENCES contacts ON DELETE CASCADE
);
CREATE INDEX ON reminders (business_id, revision) WHERE revision > 0;
CREATE INDEX ON reminders (contact_id, business_id);

CREATE TABLE partner_points (
    business_id uuid NOT NULL,
    id uuid NOT NULL,
    contact_id uuid NOT NULL,
    month text NOT NULL CHECK (month ~ '^\d{4}-(0[1-9]|1[0-2])$'),
    points numeric NOT NULL CHECK (points >= 0),
    created_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    edited_at timestamptz NOT NULL,
    edited_by text NOT NULL,
    field_edited_at jsonb,
    deleted_at timestamptz,
    PRIMARY KEY (business_id, id),
    FOREIGN KEY (business_id, contact_id) REFERENCES contacts ON DELETE CASCADE
);
CREATE INDEX ON partner_points (business_id, revision) WHERE revision > 0;
CREATE INDEX ON partner_points (contact_id, business_id);

CREATE TABLE message_templates (
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    id uuid NOT NULL,
    reason text NOT NULL CHECK (reason IN (
        'appointmentToday', 'restockOverdue', 'restockDue', 'prospectFollowUp', 'partnerCheckIn',
        'coldClient', 'unpaidBalance'
    )),
    text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 5000),
    created_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    edited_at timestamptz NOT NULL,
    edited_by text NOT NULL,
    field_edited_at jsonb,
    deleted_at timestamptz,
    PRIMARY KEY (business_id, id)
);
CREATE INDEX ON message_templates (business_id, revision) WHERE revision > 0;

-- proposed_action and query are json, not jsonb, which would expand or overflow on a number like 1e999999.
CREATE TABLE chat_messages (
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('user', 'assistant')),
    text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 5000),
    at timestamptz NOT NULL,
    proposed_action json,
    action_status text CHECK (action_status IN ('proposed', 'confirmed', 'discarded')),
    query json,
    created_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    edited_at timestamptz NOT NULL,
    edited_by text NOT NULL,
    field_edited_at jsonb,
    deleted_at timestamptz,
    PRIMARY KEY (business_id, id)
);
CREATE INDEX ON chat_messages (business_id, revision) WHERE revision > 0;
CREATE INDEX ON chat_messages (user_id);

-- The idempotency keys of POST /sync/push.
CREATE TABLE applied_changes (
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    id uuid NOT NULL,
    PRIMARY KEY (business_id, id)
);

-- Each write gives the revisions that it took, up to last_revision, a random epoch, and a pull cursor
-- holds a revision with its epoch. Restoring a backup discards the later epochs, and new writes reuse
-- those revisions under different ones, so a cursor from the discarded history never matches again.
CREATE TABLE revision_epochs (
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    last_revision bigint NOT NULL,
    epoch uuid NOT NULL DEFAULT gen_random_uuid(),
    PRIMARY KEY (business_id, last_revision)
);

CREATE FUNCTION insert_revision_epoch() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO revision_epochs (business_id, last_revision)
    VALUES (NEW.id, NEW.last_revision)
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END
$$;

CREATE TRIGGER insert_revision_epoch AFTER INSERT OR UPDATE OF last_revision ON businesses
FOR EACH ROW EXECUTE FUNCTION insert_revision_epoch();
