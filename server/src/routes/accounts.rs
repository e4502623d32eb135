use axum::{Json, extract::State, http::StatusCode};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    auth::{BearerToken, CurrentUser},
    contract::accounts::{
        AuthSession, ChangePasswordRequest, ForgotPasswordRequest, ResetPasswordRequest,
        SignInRequest, SignUpRequest, UpdateProfileRequest, User,
    },
    error::ApiResult,
    extract::{ClientIp, ValidJson},
    services::{accounts, passwords},
    state::AppState,
};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sign_up))
        .routes(routes!(sign_in))
        .routes(routes!(sign_out))
        .routes(routes!(request_password_reset))
        .routes(routes!(reset_password))
        .routes(routes!(get_me, update_me))
        .routes(routes!(change_password))
}

/// Creates an account and signs it in.
#[utoipa::path(
    post,
    path = "/auth/signup",
    security(()),
    request_body = SignUpRequest,
    responses((status = CREATED, description = "The new account", body = AuthSession))
)]
async fn sign_up(
    State(state): State<AppState>,
    ClientIp(address): ClientIp,
    ValidJson(request): ValidJson<SignUpRequest>,
) -> ApiResult<(StatusCode, Json<AuthSession>)> {
    let session = accounts::sign_up(&state, request, address).await?;
    Ok((StatusCode::CREATED, Json(session)))
}

/// Exchanges an email address and password for a token.
#[utoipa::path(
    post,
    path = "/auth/login",
    security(()),
    request_body = SignInRequest,
    responses((status = OK, description = "Signed in", body = AuthSession))
)]
async fn sign_in(
    State(state): State<AppState>,
    ClientIp(address): ClientIp,
    ValidJson(request): ValidJson<SignInRequest>,
) -> ApiResult<Json<AuthSession>> {
    accounts::sign_in(&state, request, address).await.map(Json)
}

/// Revokes the presented token and closes its sockets.
#[utoipa::path(
    post,
    path = "/auth/logout",
    responses((status = NO_CONTENT, description = "Signed out"))
)]
async fn sign_out(
    State(state): State<AppState>,
    user: CurrentUser,
    token: BearerToken,
) -> ApiResult<StatusCode> {
    accounts::sign_out(&state, user.id, token).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Mails a reset code. The answer is the same for an unknown address.
#[utoipa::path(
    post,
    path = "/auth/forgot-password",
    security(()),
    request_body = ForgotPasswordRequest,
    responses((status = NO_CONTENT, description = "Accepted"))
)]
async fn request_password_reset(
    State(state): State<AppState>,
    ClientIp(address): ClientIp,
    ValidJson(request): ValidJson<ForgotPasswordRequest>,
) -> ApiResult<StatusCode> {
    passwords::request_reset(&state, &request.email, address).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Sets a new password with a mailed code, signs this device in and all others out.
#[utoipa::path(
    post,
    path = "/auth/reset-password",
    security(()),
    request_body = ResetPasswordRequest,
    responses((status = OK, description = "Signed in", body = AuthSession))
)]
async fn reset_password(
    State(state): State<AppState>,
    ClientIp(address): ClientIp,
    ValidJson(request): ValidJson<ResetPasswordRequest>,
) -> ApiResult<Json<AuthSession>> {
    passwords::reset_password(&state, request, address)
        .await
        .map(Json)
}

/// Returns the caller's profile.
#[utoipa::path(get, path = "/me", responses((status = OK, description = "The profile", body = User)))]
async fn get_me(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<User>> {
    Ok(Json(accounts::get_user(&state.db, user.id).await?.into()))
}

/// Changes the given fields of the caller's profile.
#[utoipa::path(
    patch,
    path = "/me",
    request_body = UpdateProfileRequest,
    responses((status = OK, description = "The updated profile", body = User))
)]
async fn update_me(
    State(state): State<AppState>,
    user: CurrentUser,
    ValidJson(request): ValidJson<UpdateProfileRequest>,
) -> ApiResult<Json<User>> {
    Ok(Json(
        accounts::update_profile(&state, user.id, request)
            .await?
            .into(),
    ))
}

/// Sets a new password and signs the caller's other devices out.
#[utoipa::path(
    put,
    path = "/me/password",
    request_body = ChangePasswordRequest,
    responses((status = NO_CONTENT, description = "Changed"))
)]
async fn change_password(
    State(state): State<AppState>,
    user: CurrentUser,
    token: BearerToken,
    ClientIp(address): ClientIp,
    ValidJson(request): ValidJson<ChangePasswordRequest>,
) -> ApiResult<StatusCode> {
    passwords::change_password(&state, user.id, &token, request, address).await?;
    Ok(StatusCode::NO_CONTENT)
}
