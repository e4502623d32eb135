//! What patients record: sessions, exercise logs and journal entries.

use sea_orm_migration::prelude::*;

const UP: &str = "
CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    patient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    program_id uuid NOT NULL REFERENCES programs ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('in_progress', 'partial', 'completed')),
    scheduled_date date NOT NULL,
    started_at timestamptz NOT NULL,
    ended_at timestamptz
);
CREATE INDEX sessions_by_start_time ON sessions (patient_id, started_at, id);
CREATE INDEX sessions_by_date ON sessions (patient_id, scheduled_date) INCLUDE (id, program_id, status, started_at);
CREATE INDEX sessions_by_program ON sessions (program_id);

CREATE TABLE exercise_logs (
    id uuid PRIMARY KEY,
    patient_id uuid NOT NULL,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    prescription_id uuid NOT NULL REFERENCES prescriptions ON DELETE CASCADE,
    revision integer NOT NULL,
    completed boolean NOT NULL,
    rpe smallint CHECK (rpe BETWEEN 0 AND 10),
    pain smallint CHECK (pain BETWEEN 0 AND 10),
    note text,
    skip_reason text,
    logged_at timestamptz NOT NULL,
    UNIQUE (session_id, prescription_id)
);
CREATE INDEX exercise_logs_by_prescription ON exercise_logs (prescription_id, logged_at);
-- With sessions_by_date, this reads a patient's progress from a few adjacent index pages.
CREATE INDEX exercise_logs_by_patient ON exercise_logs (patient_id, session_id) INCLUDE (completed, rpe, pain, logged_at);
CREATE INDEX exercise_logs_with_pain ON exercise_logs (patient_id, logged_at) WHERE pain IS NOT NULL;

CREATE TABLE journal_entries (
    id uuid PRIMARY KEY,
    patient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    revision integer NOT NULL,
    pain smallint NOT NULL CHECK (pain BETWEEN 0 AND 10),
    fatigue smallint NOT NULL CHECK (fatigue BETWEEN 0 AND 10),
    mood smallint NOT NULL CHECK (mood BETWEEN 0 AND 10),
    notes text,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX journal_entries_by_patient ON journal_entries (patient_id, created_at, id);

CREATE TABLE journal_tombstones (
    id uuid PRIMARY KEY,
    patient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX journal_tombstones_by_patient ON journal_tombstones (patient_id);
";

const DOWN: &str = "DROP TABLE journal_tombstones, journal_entries, exercise_logs, sessions";

sql_migration!(UP, DOWN);
