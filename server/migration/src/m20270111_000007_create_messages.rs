//! Messages and their PDF attachments. Each link has one conversation, with the link's id.

use sea_orm_migration::prelude::*;

const UP: &str = "
CREATE TABLE program_pdfs (
    id uuid PRIMARY KEY,
    program_id uuid NOT NULL REFERENCES programs ON DELETE CASCADE,
    link_id uuid NOT NULL REFERENCES links ON DELETE CASCADE,
    file_name text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX program_pdfs_by_program ON program_pdfs (program_id);
CREATE INDEX program_pdfs_by_link ON program_pdfs (link_id);

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    link_id uuid NOT NULL REFERENCES links ON DELETE CASCADE,
    sender_id uuid REFERENCES users ON DELETE SET NULL,
    text text,
    pdf_id uuid REFERENCES program_pdfs ON DELETE CASCADE,
    sent_at timestamptz NOT NULL,
    read_at timestamptz,
    CHECK (text IS NOT NULL OR pdf_id IS NOT NULL)
);
CREATE INDEX messages_by_link ON messages (link_id, sent_at, id);
CREATE INDEX messages_unread ON messages (link_id) WHERE read_at IS NULL;
CREATE INDEX messages_by_sender ON messages (sender_id);
CREATE INDEX messages_by_pdf ON messages (pdf_id) WHERE pdf_id IS NOT NULL;
";

const DOWN: &str = "DROP TABLE messages, program_pdfs";

sql_migration!(UP, DOWN);
