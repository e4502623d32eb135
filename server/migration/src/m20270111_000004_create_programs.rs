//! Program versions, their prescriptions and clinicians' templates.

use sea_orm_migration::prelude::*;

const UP: &str = "
CREATE TABLE programs (
    id uuid PRIMARY KEY,
    series_id uuid NOT NULL,
    version integer NOT NULL,
    patient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    clinician_id uuid REFERENCES users ON DELETE SET NULL,
    status text NOT NULL CHECK (status IN ('active', 'archived')),
    name text NOT NULL,
    weekdays smallint[] NOT NULL,
    sessions_per_day smallint NOT NULL CHECK (sessions_per_day BETWEEN 1 AND 5),
    precautions text,
    exercise_count smallint NOT NULL,
    start_date date NOT NULL,
    effective_from date NOT NULL,
    effective_to date,
    created_at timestamptz NOT NULL,
    UNIQUE (series_id, version)
);
CREATE UNIQUE INDEX programs_one_active_per_patient ON programs (patient_id) WHERE status = 'active';
CREATE INDEX programs_by_patient ON programs (patient_id, created_at);
CREATE INDEX programs_by_clinician ON programs (clinician_id);

CREATE TABLE prescriptions (
    id uuid PRIMARY KEY,
    program_id uuid NOT NULL REFERENCES programs ON DELETE CASCADE,
    prescription_key uuid NOT NULL,
    exercise_id uuid NOT NULL REFERENCES exercises,
    sort_order smallint NOT NULL,
    sets smallint NOT NULL CHECK (sets BETWEEN 1 AND 10),
    reps smallint NOT NULL CHECK (reps BETWEEN 1 AND 50),
    hold_seconds smallint NOT NULL CHECK (hold_seconds BETWEEN 0 AND 120),
    body_side text CHECK (body_side IN ('left', 'right', 'each')),
    resistance text,
    rest_seconds smallint,
    note text,
    progression_enabled boolean NOT NULL,
    UNIQUE (program_id, sort_order)
);
CREATE INDEX prescriptions_by_key ON prescriptions (prescription_key);
CREATE INDEX prescriptions_by_exercise ON prescriptions (exercise_id);

CREATE TABLE templates (
    id uuid PRIMARY KEY,
    clinician_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    weekdays smallint[] NOT NULL,
    sessions_per_day smallint NOT NULL,
    items jsonb NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX templates_by_clinician ON templates (clinician_id);
";

const DOWN: &str = "DROP TABLE templates, prescriptions, programs";

sql_migration!(UP, DOWN);
