//! The `/dev` routes, with which end-to-end tests control the stand-ins.

use axum::{
    Json, Router,
    extract::{Request, State},
    http::StatusCode,
    middleware::{self, Next},
    response::Response,
    routing::{get, post},
};
use chrono::{DateTime, Utc};
use limbwise_server::{
    clock::Clock,
    error::{ApiError, ApiResult, ErrorCode},
    extract::ClientIp,
    jobs,
    mail::Mail,
    state::AppState,
};
use serde::{Deserialize, Serialize};

use crate::stand_ins::{Push, StandIns};

pub fn build_dev_router(state: AppState, stand_ins: StandIns) -> Router {
    Router::new()
        .route("/dev/clock", get(get_clock).put(set_clock))
        .route("/dev/pushes", get(list_pushes))
        .route("/dev/mails", get(list_mails))
        .with_state(stand_ins)
        .route("/dev/jobs/run", post(run_jobs))
        .route_layer(middleware::from_fn_with_state(
            state.clone(),
            require_loopback,
        ))
        .with_state(state)
}

/// The server listens on the local network for phones, and `/dev/mails` shows reset codes.
async fn require_loopback(
    ClientIp(address): ClientIp,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    if !address.is_loopback() {
        let message = format!("/dev routes accept only loopback clients, got {address}");
        return Err(ApiError::new(ErrorCode::Forbidden, message));
    }
    Ok(next.run(request).await)
}

#[derive(Serialize, Deserialize)]
struct ClockSetting {
    now: Option<DateTime<Utc>>,
}

async fn get_clock(State(stand_ins): State<StandIns>) -> Json<ClockSetting> {
    Json(ClockSetting {
        now: Some(stand_ins.clock.now()),
    })
}

async fn set_clock(
    stand_ins: State<StandIns>,
    Json(setting): Json<ClockSetting>,
) -> Json<ClockSetting> {
    stand_ins.clock.set(setting.now);
    get_clock(stand_ins).await
}

async fn list_pushes(State(stand_ins): State<StandIns>) -> Json<Vec<Push>> {
    Json(stand_ins.push_sender.pushes.lock().await.clone())
}

async fn list_mails(State(stand_ins): State<StandIns>) -> Json<Vec<Mail>> {
    Json(stand_ins.mailer.mails.lock().await.clone())
}

async fn run_jobs(State(state): State<AppState>) -> ApiResult<StatusCode> {
    jobs::enqueue_due_reminders(&state).await?;
    jobs::run_due_jobs(&state).await?;
    Ok(StatusCode::NO_CONTENT)
}
