CREATE TABLE users (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email      text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE sign_in_codes (
    id                   bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email                text NOT NULL,
    locale               text NOT NULL,
    -- Null until the email job has generated the code.
    code_hash            bytea,
    failed_attempt_count integer NOT NULL DEFAULT 0,
    expires_at           timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_email_index ON sign_in_codes (email);

CREATE TABLE rate_limits (
    name        text NOT NULL,
    subject     text NOT NULL,
    event_count integer NOT NULL,
    expires_at  timestamptz NOT NULL,
    PRIMARY KEY (name, subject)
);

CREATE TABLE businesses (
    id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name              text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    currency          text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
    points_goal       integer NOT NULL CHECK (points_goal >= 0),
    notify_time       text NOT NULL DEFAULT '08:00' CHECK (notify_time ~ '^([01]\d|2[0-3]):[0-5]\d$'),
    restock_lead_days integer NOT NULL DEFAULT 3 CHECK (restock_lead_days >= 0),
    time_zone         text NOT NULL DEFAULT 'UTC',
    country_code      text CHECK (country_code ~ '^[A-Z]{2}$'),
    assistant_name    text NOT NULL DEFAULT 'Lía' CHECK (char_length(assistant_name) BETWEEN 1 AND 80),
    -- The highest revision given to any synced row of this business.
    last_revision     bigint NOT NULL DEFAULT 1,
    created_at        timestamptz NOT NULL,
    revision          bigint NOT NULL DEFAULT 1,
    edited_at         timestamptz NOT NULL,
    edited_by         text NOT NULL,
    field_edited_at   jsonb
);

CREATE TABLE members (
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    id          uuid NOT NULL DEFAULT gen_random_uuid(),
    -- Set only while the membership is active, so a user belongs to at most one business.
    user_id     uuid UNIQUE REFERENCES users,
    email       text NOT NULL,
    role        text NOT NULL CHECK (role IN ('owner', 'coowner')),
    status      text NOT NULL CHECK (status IN ('invited', 'active')),
    created_at  timestamptz NOT NULL,
    revision    bigint NOT NULL,
    edited_at   timestamptz NOT NULL,
    edited_by   text NOT NULL,
    deleted_at  timestamptz,
    PRIMARY KEY (business_id, id),
    CHECK ((user_id IS NOT NULL) = (status = 'active' AND deleted_at IS NULL))
);
CREATE UNIQUE INDEX members_email_index ON members (email, business_id) WHERE deleted_at IS NULL;
