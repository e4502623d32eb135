//! Links between clinicians and patients, and the invites that create them.

use sea_orm_migration::prelude::*;

const UP: &str = "
CREATE TABLE links (
    id uuid PRIMARY KEY,
    clinician_id uuid REFERENCES users ON DELETE SET NULL,
    patient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('active', 'ended')),
    created_at timestamptz NOT NULL,
    ended_at timestamptz,
    CHECK (status = 'ended' OR clinician_id IS NOT NULL)
);
CREATE UNIQUE INDEX links_one_active_per_patient ON links (patient_id) WHERE status = 'active';
CREATE INDEX links_by_patient ON links (patient_id);
CREATE INDEX links_by_clinician ON links (clinician_id);

CREATE TABLE invites (
    code text PRIMARY KEY,
    clinician_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    used_by uuid REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX invites_by_clinician ON invites (clinician_id);
CREATE INDEX invites_by_patient ON invites (used_by);
";

const DOWN: &str = "DROP TABLE invites, links";

sql_migration!(UP, DOWN);
