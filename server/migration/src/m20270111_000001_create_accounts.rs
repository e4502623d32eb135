//! Accounts, sign-in state and the job table.

use sea_orm_migration::prelude::*;

const UP: &str = "
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    role text NOT NULL CHECK (role IN ('patient', 'clinician')),
    display_name text NOT NULL,
    time_zone text NOT NULL,
    reminder_time time NOT NULL,
    alert_mail_enabled boolean NOT NULL,
    disclaimer_accepted_at timestamptz,
    push_token text,
    created_at timestamptz NOT NULL
);

CREATE TABLE auth_tokens (
    token_hash bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX auth_tokens_by_user ON auth_tokens (user_id);

CREATE TABLE password_resets (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    key text PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE jobs (
    id uuid PRIMARY KEY,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    payload jsonb NOT NULL,
    deduplication_key text UNIQUE,
    run_at timestamptz,
    attempt_count integer NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX jobs_by_run_time ON jobs (run_at) WHERE run_at IS NOT NULL;
CREATE INDEX jobs_by_user ON jobs (user_id);
";

const DOWN: &str = "DROP TABLE jobs, rate_limits, password_resets, auth_tokens, users";

sql_migration!(UP, DOWN);
