//! A WebSocket server that echoes events, for testing the app's socket client without a database.

use std::net::Ipv4Addr;

use clap::Parser;
use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::{TcpListener, TcpStream};
use tokio_tungstenite::{accept_async, tungstenite::Message};

#[derive(Parser)]
struct EchoConfig {
    /// Loopback port to listen on; 0 chooses a free one
    #[arg(long, env, default_value_t = 0)]
    port: u16,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let listener = TcpListener::bind((Ipv4Addr::LOCALHOST, EchoConfig::parse().port)).await?;
    println!("listening on ws://{}", listener.local_addr()?);
    loop {
        let (stream, peer) = listener.accept().await?;
        tokio::spawn(async move {
            if let Err(error) = echo_events(stream).await {
                eprintln!("connection from {peer} failed: {error}");
            }
        });
    }
}

async fn echo_events(stream: TcpStream) -> anyhow::Result<()> {
    let mut socket = accept_async(stream).await?;
    while let Some(frame) = socket.next().await {
        if let Message::Text(text) = frame? {
            let reply = build_reply(serde_json::from_str(&text)?);
            socket.send(Message::text(reply.to_string())).await?;
        }
    }
    Ok(())
}

/// Answers the handshake and heartbeat as the real server does.
fn build_reply(event: Value) -> Value {
    match event["type"].as_str() {
        Some("auth") => json!({ "type": "ready" }),
        Some("ping") => json!({ "type": "pong" }),
        _ => event,
    }
}
