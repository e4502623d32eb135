use std::{net::SocketAddr, time::Duration};

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async, tungstenite::Message};
use uuid::Uuid;

use super::openapi::assert_matches_component;

/// Only ends a test that would otherwise hang.
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(20);

pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestSocket {
    pub(super) async fn open(address: SocketAddr) -> Self {
        Self(connect_async(format!("ws://{address}/ws")).await.unwrap().0)
    }

    pub async fn send(&mut self, event: Value) {
        self.0.send(Message::text(event.to_string())).await.unwrap();
    }

    /// Sends `message:send` and returns the next event.
    pub async fn send_message(&mut self, id: Uuid, conversation_id: Uuid, text: &str) -> Value {
        self.send(json!({
            "type": "message:send",
            "id": id,
            "conversationId": conversation_id,
            "text": text,
        }))
        .await;
        self.receive().await
    }

    /// Returns the next event, after checking it against the OpenAPI document.
    pub async fn receive(&mut self) -> Value {
        let Message::Text(text) = self.receive_frame().await else {
            panic!("expected an event, but the socket closed");
        };
        let event = serde_json::from_str(&text).unwrap();
        assert_matches_component("ServerEvent", &event);
        event
    }

    /// Skips events until one of `event_type` arrives.
    pub async fn receive_type(&mut self, event_type: &str) -> Value {
        loop {
            let event = self.receive().await;
            if event["type"] == event_type {
                return event;
            }
        }
    }

    /// Skips events until the server closes the socket.
    pub async fn receive_close_code(&mut self) -> u16 {
        loop {
            if let Message::Close(frame) = self.receive_frame().await {
                return frame.expect("the close frame has a code").code.into();
            }
        }
    }

    /// Returns once the server has finished with everything that it sent on this socket so far.
    pub async fn expect_pong(&mut self) {
        self.send(json!({ "type": "ping" })).await;
        assert_eq!(self.receive().await, json!({ "type": "pong" }));
    }

    async fn receive_frame(&mut self) -> Message {
        loop {
            let frame = tokio::time::timeout(RECEIVE_TIMEOUT, self.0.next())
                .await
                .expect("no frame arrived")
                .expect("the socket has ended")
                .unwrap();
            if !frame.is_ping() {
                return frame;
            }
        }
    }
}
