//! Program handouts.

use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::program_pdfs;

#[derive(Clone, Copy, Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum PaperSize {
    #[default]
    A4,
    Letter,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ShareProgramPdfRequest {
    /// Client-generated id of the message that carries the PDF. A repeat posts nothing new.
    pub id: Uuid,
    #[serde(default)]
    pub paper_size: PaperSize,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProgramPdf {
    pub id: Uuid,
    pub program_id: Uuid,
    pub conversation_id: Uuid,
    pub file_name: String,
    /// Relative to the API's address.
    pub file_url: String,
    pub created_at: DateTime<Utc>,
}

impl From<program_pdfs::Model> for ProgramPdf {
    fn from(row: program_pdfs::Model) -> Self {
        Self {
            id: row.id,
            program_id: row.program_id,
            conversation_id: row.link_id,
            file_name: row.file_name,
            file_url: build_pdf_url(row.id),
            created_at: row.created_at,
        }
    }
}

pub fn build_pdf_url(pdf_id: Uuid) -> String {
    format!("/pdfs/{pdf_id}")
}
