//! Builds a program's handout, stores it and posts it into the conversation.

mod handout;

use object_store::ObjectStoreExt;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, ConnectionTrait, EntityTrait, IntoActiveModel, JoinType,
    QueryFilter, QuerySelect, RelationTrait, TransactionTrait,
};
use uuid::Uuid;

use super::conversations::is_visible_to;
use super::files::{PendingFiles, build_pdf_key};
use super::{access, messages};
use crate::auth::CurrentUser;
use crate::contract::pdfs::{ProgramPdf, ShareProgramPdfRequest};
use crate::entities::programs::{self, ProgramStatus};
use crate::entities::{self, links, program_pdfs};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const MAX_FILE_STEM_CHARACTERS: usize = 50;

pub async fn share_program_pdf(
    state: &AppState,
    clinician_id: Uuid,
    program_id: Uuid,
    request: ShareProgramPdfRequest,
) -> ApiResult<ProgramPdf> {
    let (program, link) = get_shareable_program(&state.db, clinician_id, program_id).await?;
    if let Some(pdf) = find_shared_pdf(&state.db, request.id, &program, &link).await? {
        return Ok(pdf);
    }
    if program.status != ProgramStatus::Active {
        let message = format!("version {} of the program is archived", program.version);
        return Err(ApiError::new(ErrorCode::VersionConflict, message));
    }

    let file =
        handout::build_handout_file(state, clinician_id, &program, request.paper_size).await?;
    let pdf_id = Uuid::new_v4();
    let key = build_pdf_key(pdf_id);
    let pending_files = PendingFiles::register(state, std::slice::from_ref(&key)).await?;
    state.file_store.put(&key, file.into()).await?;

    // The link may have ended, or a repeat of this request may have finished, in the meantime.
    let txn = state.db.begin().await?;
    access::lock_patient(&txn, program.patient_id).await?;
    let link = access::require_active_link(&txn, clinician_id, program.patient_id).await?;
    if let Some(pdf) = find_shared_pdf(&txn, request.id, &program, &link).await? {
        return Ok(pdf);
    }
    let now = state.clock.now();
    let pdf = program_pdfs::Model {
        id: pdf_id,
        program_id,
        link_id: link.id,
        file_name: build_file_name(&program.name, program.version),
        created_at: now,
    };
    let pdf = pdf.into_active_model().insert(&txn).await?;
    messages::post_pdf_attachment(&txn, now, &link, clinician_id, request.id, &pdf).await?;
    pending_files.keep(&txn).await?;
    txn.commit().await?;
    Ok(pdf.into())
}

async fn get_shareable_program(
    db: &impl ConnectionTrait,
    clinician_id: Uuid,
    program_id: Uuid,
) -> ApiResult<(programs::Model, links::Model)> {
    let create_error = || ApiError::not_found("program");
    let program = programs::Entity::find_by_id(program_id)
        .one(db)
        .await?
        .ok_or_else(create_error)?;
    let link = access::find_active_link(db, program.patient_id)
        .await?
        .filter(|link| link.clinician_id == Some(clinician_id))
        .ok_or_else(create_error)?;
    Ok((program, link))
}

/// Returns the PDF that an earlier request with `message_id` posted.
async fn find_shared_pdf(
    db: &impl ConnectionTrait,
    message_id: Uuid,
    program: &programs::Model,
    link: &links::Model,
) -> ApiResult<Option<ProgramPdf>> {
    let message = messages::select_messages()
        .filter(entities::messages::Column::Id.eq(message_id))
        .one(db)
        .await?;
    match message {
        None => Ok(None),
        Some((_, Some(pdf))) if pdf.program_id == program.id && pdf.link_id == link.id => {
            Ok(Some(pdf.into()))
        }
        Some(_) => {
            let message = format!("id {message_id} belongs to another message");
            Err(ApiError::new(ErrorCode::IdConflict, message).with_field("id"))
        }
    }
}

/// Returns the PDF if `user` may read the conversation that holds it.
pub async fn get_readable_pdf(
    db: &impl ConnectionTrait,
    user: CurrentUser,
    pdf_id: Uuid,
) -> ApiResult<program_pdfs::Model> {
    program_pdfs::Entity::find_by_id(pdf_id)
        .join(JoinType::InnerJoin, program_pdfs::Relation::Link.def())
        .filter(is_visible_to(user))
        .one(db)
        .await?
        .ok_or_else(|| ApiError::not_found("PDF"))
}

/// Keeps only letters and digits of `program_name`, so the result is valid on any file system.
fn build_file_name(program_name: &str, version: i32) -> String {
    let shortened: String = program_name
        .chars()
        .take(MAX_FILE_STEM_CHARACTERS)
        .collect();
    let words: Vec<_> = shortened
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .collect();
    let stem = if words.is_empty() {
        "Program".to_owned()
    } else {
        words.join("-")
    };
    format!("{stem}-v{version}.pdf")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_file_name_keeps_only_letters_and_digits() {
        for (program_name, expected) in [
            ("Knee, weeks 3–6", "Knee-weeks-3-6-v2.pdf"),
            ("../Колено\"\r\n", "Колено-v2.pdf"),
            ("💪", "Program-v2.pdf"),
        ] {
            assert_eq!(build_file_name(program_name, 2), expected);
        }
    }
}
