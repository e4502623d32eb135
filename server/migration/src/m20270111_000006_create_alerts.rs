//! What the server derives from records: pain alerts and recommendations.

use sea_orm_migration::prelude::*;

const UP: &str = "
CREATE TABLE alerts (
    id uuid PRIMARY KEY,
    link_id uuid NOT NULL REFERENCES links ON DELETE CASCADE,
    patient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    clinician_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    session_id uuid REFERENCES sessions ON DELETE CASCADE,
    journal_entry_id uuid,
    status text NOT NULL CHECK (status IN ('open', 'acknowledged', 'closed')),
    revision integer NOT NULL,
    created_at timestamptz NOT NULL,
    acknowledged_at timestamptz,
    CHECK ((session_id IS NULL) <> (journal_entry_id IS NULL))
);
CREATE UNIQUE INDEX alerts_one_open_per_session ON alerts (session_id) WHERE status = 'open';
CREATE UNIQUE INDEX alerts_one_open_per_journal_entry ON alerts (journal_entry_id) WHERE status = 'open';
CREATE INDEX alerts_by_clinician ON alerts (clinician_id, status, created_at, id);
CREATE INDEX alerts_by_link ON alerts (link_id, status);
CREATE INDEX alerts_by_patient ON alerts (patient_id);
CREATE INDEX alerts_by_session ON alerts (session_id);

CREATE TABLE alert_scores (
    alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
    record_id uuid NOT NULL,
    pain smallint NOT NULL CHECK (pain BETWEEN 7 AND 10),
    logged_at timestamptz NOT NULL,
    PRIMARY KEY (alert_id, record_id, pain)
);
CREATE INDEX alert_scores_by_record ON alert_scores (record_id);

CREATE TABLE recommendations (
    id uuid PRIMARY KEY,
    patient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    prescription_id uuid NOT NULL REFERENCES prescriptions ON DELETE CASCADE,
    prescription_key uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('progress', 'regress', 'hold')),
    status text NOT NULL CHECK (status IN ('pending', 'applied', 'dismissed', 'withdrawn')),
    text text NOT NULL,
    suggested_sets smallint NOT NULL,
    suggested_reps smallint NOT NULL,
    suggested_hold_seconds smallint NOT NULL,
    scores jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    resolved_at timestamptz
);
CREATE UNIQUE INDEX recommendations_one_pending_per_prescription ON recommendations (prescription_key) WHERE status = 'pending';
CREATE INDEX recommendations_by_key ON recommendations (prescription_key, resolved_at);
CREATE INDEX recommendations_by_patient ON recommendations (patient_id, status);
CREATE INDEX recommendations_by_prescription ON recommendations (prescription_id);
";

const DOWN: &str = "DROP TABLE recommendations, alert_scores, alerts";

sql_migration!(UP, DOWN);
