//! The exercise library: exercises, their media and clinicians' stars.

use sea_orm_migration::prelude::*;

const UP: &str = "
CREATE TABLE media (
    id uuid PRIMARY KEY,
    owner_id uuid REFERENCES users ON DELETE SET NULL,
    content_type text NOT NULL,
    byte_count bigint NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX media_by_owner ON media (owner_id);

CREATE TABLE exercises (
    id uuid PRIMARY KEY,
    owner_id uuid REFERENCES users ON DELETE SET NULL,
    is_built_in boolean NOT NULL,
    name text NOT NULL,
    region text NOT NULL,
    setup_cues text[] NOT NULL,
    performance_cues text[] NOT NULL,
    other_names text[] NOT NULL,
    position text,
    equipment text[] NOT NULL,
    muscles text[] NOT NULL,
    has_sides boolean NOT NULL,
    default_sets smallint NOT NULL,
    default_reps smallint NOT NULL,
    default_hold_seconds smallint NOT NULL,
    figure_id uuid,
    media_id uuid REFERENCES media,
    media_type text CHECK (media_type IN ('image', 'video')),
    archived_at timestamptz,
    updated_at timestamptz NOT NULL
);
CREATE INDEX exercises_by_owner ON exercises (owner_id);
CREATE INDEX exercises_by_media ON exercises (media_id) WHERE media_id IS NOT NULL;

CREATE TABLE stars (
    clinician_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    exercise_id uuid NOT NULL REFERENCES exercises ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (clinician_id, exercise_id)
);
";

const DOWN: &str = "DROP TABLE stars, exercises, media";

sql_migration!(UP, DOWN);
