use chrono::TimeDelta;
use sea_orm::sea_query::Expr;
use sea_orm::{
    ColumnTrait, Condition, EntityTrait, IntoActiveModel, PaginatorTrait, QueryFilter, QueryOrder,
    TransactionTrait,
};
use uuid::Uuid;

use super::{access, links};
use crate::contract::links::{Invite, Link};
use crate::entities::invites;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::rules::invite_codes::{generate_code, normalize_code};
use crate::state::AppState;

const INVITE_LIFETIME: TimeDelta = TimeDelta::days(7);
const MAX_PENDING_INVITES: u64 = 500;

pub async fn create_invite(state: &AppState, clinician_id: Uuid) -> ApiResult<Invite> {
    let pending_count = invites::Entity::find()
        .filter(invites::Column::ClinicianId.eq(clinician_id))
        .filter(is_pending(state))
        .count(&state.db)
        .await?;
    if pending_count >= MAX_PENDING_INVITES {
        let message = format!("a clinician can have {MAX_PENDING_INVITES} pending invites");
        return Err(ApiError::new(ErrorCode::LimitReached, message));
    }
    let now = state.clock.now();
    loop {
        let invite = invites::Model {
            code: generate_code(&mut rand::rng()),
            clinician_id,
            used_by: None,
            created_at: now,
            expires_at: now + INVITE_LIFETIME,
        };
        let result = invites::Entity::insert(invite.clone().into_active_model())
            .on_conflict_do_nothing()
            .exec_without_returning(&state.db)
            .await?;
        if matches!(result, sea_orm::TryInsertResult::Inserted(1)) {
            return Ok(invite.into());
        }
    }
}

pub async fn list_pending_invites(state: &AppState, clinician_id: Uuid) -> ApiResult<Vec<Invite>> {
    let invites = invites::Entity::find()
        .filter(invites::Column::ClinicianId.eq(clinician_id))
        .filter(is_pending(state))
        .order_by_desc(invites::Column::CreatedAt)
        .all(&state.db)
        .await?;
    Ok(invites.into_iter().map(Invite::from).collect())
}

pub async fn revoke_invite(state: &AppState, clinician_id: Uuid, code: &str) -> ApiResult<()> {
    let result = invites::Entity::delete_many()
        .filter(invites::Column::Code.eq(normalize_code(code)))
        .filter(invites::Column::ClinicianId.eq(clinician_id))
        .filter(invites::Column::UsedBy.is_null())
        .exec(&state.db)
        .await?;
    (result.rows_affected == 1)
        .then_some(())
        .ok_or_else(|| ApiError::not_found("invite"))
}

/// Links the patient to the invite's clinician. Repeating a redemption returns the same link.
pub async fn redeem_invite(state: &AppState, patient_id: Uuid, code: &str) -> ApiResult<Link> {
    let code = normalize_code(code);
    let txn = state.db.begin().await?;
    access::lock_patient(&txn, patient_id).await?;
    if let Some(link) = links::find_patient_link(&txn, patient_id).await? {
        let is_repeat = invites::Entity::find_by_id(code)
            .one(&txn)
            .await?
            .is_some_and(|invite| {
                invite.used_by == Some(patient_id) && invite.clinician_id == link.clinician_id
            });
        return is_repeat.then_some(link).ok_or_else(|| {
            ApiError::new(
                ErrorCode::AlreadyLinked,
                "the patient already has an active link",
            )
        });
    }
    let invite = invites::Entity::update_many()
        .col_expr(invites::Column::UsedBy, Expr::value(patient_id))
        .filter(invites::Column::Code.eq(code))
        .filter(is_pending(state))
        .exec_with_returning(&txn)
        .await?
        .pop()
        .ok_or_else(|| {
            ApiError::new(ErrorCode::InviteInvalid, "code is unknown, used or expired")
                .with_field("code")
        })?;
    let link = links::create_link(&txn, state.clock.now(), invite.clinician_id, patient_id).await?;
    txn.commit().await?;
    Ok(link)
}

fn is_pending(state: &AppState) -> Condition {
    Condition::all()
        .add(invites::Column::UsedBy.is_null())
        .add(invites::Column::ExpiresAt.gt(state.clock.now()))
}
