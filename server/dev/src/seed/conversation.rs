//! The messages of a demo patient. Only the last one is unread.

use chrono::TimeDelta;
use limbwise_server::auth::CurrentUser;
use limbwise_server::contract::messages::SendMessageRequest;
use limbwise_server::contract::pdfs::{PaperSize, ShareProgramPdfRequest};
use limbwise_server::entities::programs::Entity as Programs;
use limbwise_server::entities::users::Role;
use limbwise_server::services::programs::is_active_program_of;
use limbwise_server::services::{access, messages, pdfs};
use sea_orm::{EntityTrait, QueryFilter};
use uuid::Uuid;

use super::{Clinic, Patient};

/// Longer conversations start with the program's handout.
const MIN_MESSAGE_COUNT_FOR_PDF: usize = 3;

pub async fn seed_conversation(clinic: &Clinic, patient: &Patient) -> anyhow::Result<()> {
    let Clinic {
        state,
        clock,
        clinician_id,
    } = clinic;
    let link = access::require_active_link(&state.db, *clinician_id, patient.id).await?;
    clock.set(clock.present - TimeDelta::hours(30));
    if patient.case.messages.len() >= MIN_MESSAGE_COUNT_FOR_PDF
        && let Some(program) = Programs::find()
            .filter(is_active_program_of(patient.id))
            .one(&state.db)
            .await?
    {
        let request = ShareProgramPdfRequest {
            id: Uuid::new_v4(),
            paper_size: PaperSize::A4,
        };
        pdfs::share_program_pdf(state, *clinician_id, program.id, request).await?;
    }
    let mut previous_id = None;
    for &(role, text) in patient.case.messages {
        clock.advance_minutes(7 * 60);
        let id = if role == Role::Clinician {
            *clinician_id
        } else {
            patient.id
        };
        if let Some(message_id) = previous_id {
            messages::mark_read(state, &link, id, message_id).await?;
        }
        let request = SendMessageRequest {
            id: Uuid::new_v4(),
            conversation_id: link.id,
            text: text.to_owned(),
        };
        previous_id = Some(request.id);
        messages::send_text(state, CurrentUser { id, role }, request).await?;
    }
    Ok(())
}
