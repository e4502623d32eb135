//! The protocol of one socket: authentication, heartbeat, events and `message:send`.

use std::time::Duration;

use axum::{
    body::Bytes,
    extract::ws::{CloseFrame, Message as Frame, WebSocket, close_code},
};
use garde::Validate;
use tokio::time::{Instant, interval_at, timeout};
use uuid::Uuid;

use super::Event;
use crate::{
    auth::{BearerToken, CurrentUser, authenticate},
    contract::{
        events::{
            AlertPayload, ClientEvent, DataChangedPayload, ErrorPayload, LinkEndedPayload,
            MessagePayload, ServerEvent,
        },
        messages::SendMessageRequest,
    },
    error::{ApiError, ApiResult, ErrorCode},
    extract::parse_json,
    jobs::{self, Job},
    services::messages::{self, SendOutcome},
    state::AppState,
};

const AUTH_TIMEOUT: Duration = Duration::from_secs(10);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// A socket that stays silent for a whole interval after a ping is closed.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(30);
const UNAUTHENTICATED_CLOSE_CODE: u16 = 4401;

#[derive(Clone, Copy)]
enum CloseReason {
    Unauthenticated,
    ProtocolViolation,
    /// Events were or would be missed, so the app must reconnect and refetch.
    Resync,
    Disconnected,
}

impl CloseReason {
    fn to_frame(self) -> Frame {
        let (code, reason) = match self {
            Self::Unauthenticated => (UNAUTHENTICATED_CLOSE_CODE, "the token is not valid"),
            Self::ProtocolViolation => (close_code::POLICY, "unexpected, late or oversized frame"),
            Self::Resync => (close_code::RESTART, "reconnect and refetch"),
            Self::Disconnected => (close_code::AWAY, "the client is not responding"),
        };
        Frame::Close(Some(CloseFrame {
            code,
            reason: reason.into(),
        }))
    }
}

impl From<ApiError> for CloseReason {
    fn from(error: ApiError) -> Self {
        match error.into_body().code {
            ErrorCode::Unauthenticated => Self::Unauthenticated,
            _ => Self::Resync,
        }
    }
}

type SocketResult<T> = Result<T, CloseReason>;

pub async fn serve_socket(state: AppState, mut socket: WebSocket) {
    let Err(reason) = run_protocol(&state, &mut socket).await;
    if send_frame(&mut socket, reason.to_frame()).await.is_err() {
        tracing::debug!("the socket was gone before its close frame");
    }
}

// Database work is boxed throughout, which keeps the future of an idle socket small.
async fn run_protocol(
    state: &AppState,
    socket: &mut WebSocket,
) -> SocketResult<std::convert::Infallible> {
    let token = receive_token(socket).await?;
    let user = Box::pin(authenticate(state, &token)).await?;
    let mut subscription = state.hub.subscribe(user.id);
    // A revocation just before the subscription began would otherwise go unnoticed.
    Box::pin(authenticate(state, &token)).await?;

    let mut connection = Connection {
        state,
        socket,
        token,
        user,
    };
    connection.send_event(ServerEvent::Ready).await?;
    let mut heartbeat = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    let mut is_awaiting_pong = false;
    loop {
        tokio::select! {
            event = subscription.receive_event() => {
                Box::pin(connection.forward_event(event.ok_or(CloseReason::Resync)?)).await?;
            }
            frame = receive_frame(connection.socket) => {
                is_awaiting_pong = false;
                if let Frame::Text(text) = frame? {
                    Box::pin(connection.handle_text(&text)).await?;
                }
            }
            _ = heartbeat.tick() => {
                if is_awaiting_pong {
                    return Err(CloseReason::Disconnected);
                }
                is_awaiting_pong = true;
                send_frame(connection.socket, Frame::Ping(Bytes::new())).await?;
            }
        }
    }
}

async fn receive_token(socket: &mut WebSocket) -> SocketResult<BearerToken> {
    let frame = timeout(AUTH_TIMEOUT, receive_frame(socket))
        .await
        .map_err(|_| CloseReason::ProtocolViolation)??;
    match frame.to_text().map(parse_json) {
        Ok(Ok(ClientEvent::Auth(payload))) => Ok(BearerToken::new(&payload.token)),
        _ => Err(CloseReason::ProtocolViolation),
    }
}

async fn receive_frame(socket: &mut WebSocket) -> SocketResult<Frame> {
    match socket.recv().await {
        None => Err(CloseReason::Disconnected),
        Some(Ok(Frame::Binary(_)) | Err(_)) => Err(CloseReason::ProtocolViolation),
        Some(Ok(frame)) => Ok(frame),
    }
}

async fn send_frame(socket: &mut WebSocket, frame: Frame) -> SocketResult<()> {
    match timeout(SEND_TIMEOUT, socket.send(frame)).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(CloseReason::Disconnected),
    }
}

struct Connection<'a> {
    state: &'a AppState,
    socket: &'a mut WebSocket,
    token: BearerToken,
    user: CurrentUser,
}

impl Connection<'_> {
    async fn forward_event(&mut self, event: Event) -> SocketResult<()> {
        let server_event = match event {
            Event::AlertNew { alert_id } => ServerEvent::AlertNew(AlertPayload { alert_id }),
            Event::MessageRead(receipt) => ServerEvent::MessageRead(receipt),
            Event::DataChanged { patient_id } => {
                ServerEvent::DataChanged(DataChangedPayload { patient_id })
            }
            Event::LinkEnded {
                patient_id,
                link_id,
            } => ServerEvent::LinkEnded(LinkEndedPayload {
                patient_id,
                link_id,
            }),
            Event::MessageNew { message_id } => return self.forward_message(message_id).await,
            Event::TokensRevoked => {
                authenticate(self.state, &self.token).await?;
                return Ok(());
            }
            Event::AccountDeleted => return Err(CloseReason::Unauthenticated),
        };
        self.send_event(server_event).await
    }

    async fn forward_message(&mut self, message_id: Uuid) -> SocketResult<()> {
        let db = &self.state.db;
        let Some(message) = messages::find_visible_message(db, self.user, message_id).await? else {
            return Ok(());
        };
        let user_id = self.user.id;
        let is_recipient = message.sender_id != Some(user_id);
        self.send_event(ServerEvent::MessageNew(MessagePayload { message }))
            .await?;
        if is_recipient {
            // The running app raises its own notification.
            let push = Job::MessagePush {
                user_id,
                message_id,
            };
            jobs::cancel_matching(db, &push)
                .await
                .map_err(ApiError::from)?;
        }
        Ok(())
    }

    async fn handle_text(&mut self, text: &str) -> SocketResult<()> {
        match parse_json(text) {
            Ok(ClientEvent::Ping) => self.send_event(ServerEvent::Pong).await,
            Ok(ClientEvent::Auth(_)) => Err(CloseReason::ProtocolViolation),
            Ok(ClientEvent::MessageSend(request)) => self.handle_send(request).await,
            Err(error) => self.send_error(None, error).await,
        }
    }

    async fn handle_send(&mut self, request: SendMessageRequest) -> SocketResult<()> {
        let message_id = request.id;
        match store_message(self.state, &self.token, request).await {
            Ok(SendOutcome::Published) => Ok(()),
            Ok(SendOutcome::AlreadyStored(message)) => {
                self.send_event(ServerEvent::MessageNew(MessagePayload { message }))
                    .await
            }
            Err(error) if error.code() == ErrorCode::Unauthenticated => Err(error.into()),
            Err(error) => self.send_error(Some(message_id), error).await,
        }
    }

    async fn send_error(&mut self, message_id: Option<Uuid>, error: ApiError) -> SocketResult<()> {
        let error = error.into_body();
        self.send_event(ServerEvent::Error(ErrorPayload { message_id, error }))
            .await
    }

    async fn send_event(&mut self, event: ServerEvent) -> SocketResult<()> {
        let text = serde_json::to_string(&event).map_err(ApiError::internal)?;
        send_frame(self.socket, Frame::text(text)).await
    }
}

async fn store_message(
    state: &AppState,
    token: &BearerToken,
    request: SendMessageRequest,
) -> ApiResult<SendOutcome> {
    let sender = authenticate(state, token).await?;
    request.validate()?;
    messages::send_text(state, sender, request).await
}
