use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::auth::{Clinician, Patient};
use crate::contract::links::{Invite, Link, RedeemInviteRequest};
use crate::error::ApiResult;
use crate::extract::{ClientIp, Path, ValidJson};
use crate::rate_limit;
use crate::services::invites;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_invite))
        .routes(routes!(list_invites))
        .routes(routes!(revoke_invite))
        .routes(routes!(redeem_invite))
}

/// Creates a single-use code that expires after 7 days.
#[utoipa::path(post, path = "/invites", responses((status = 201, body = Invite)))]
async fn create_invite(
    State(state): State<AppState>,
    clinician: Clinician,
) -> ApiResult<(StatusCode, Json<Invite>)> {
    let invite = invites::create_invite(&state, clinician.id).await?;
    Ok((StatusCode::CREATED, Json(invite)))
}

/// Lists the invites that are neither used nor expired, newest first.
#[utoipa::path(get, path = "/invites", responses((status = 200, body = Vec<Invite>)))]
async fn list_invites(
    State(state): State<AppState>,
    clinician: Clinician,
) -> ApiResult<Json<Vec<Invite>>> {
    invites::list_pending_invites(&state, clinician.id)
        .await
        .map(Json)
}

/// Revokes an unused invite.
#[utoipa::path(
    delete,
    path = "/invites/{code}",
    params(("code" = String, Path)),
    responses((status = 204))
)]
async fn revoke_invite(
    State(state): State<AppState>,
    clinician: Clinician,
    Path(code): Path<String>,
) -> ApiResult<StatusCode> {
    invites::revoke_invite(&state, clinician.id, &code).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Links the patient to the clinician who created the code.
#[utoipa::path(
    post,
    path = "/me/link",
    request_body = RedeemInviteRequest,
    responses((status = 200, body = Link))
)]
async fn redeem_invite(
    State(state): State<AppState>,
    patient: Patient,
    ClientIp(ip): ClientIp,
    ValidJson(request): ValidJson<RedeemInviteRequest>,
) -> ApiResult<Json<Link>> {
    let attempt =
        rate_limit::consume(&state, &rate_limit::INVITE_REDEMPTION, patient.id, ip).await?;
    let link = invites::redeem_invite(&state, patient.id, &request.code).await?;
    attempt.refund(&state).await?;
    Ok(Json(link))
}
