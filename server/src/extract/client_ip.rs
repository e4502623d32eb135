use std::net::{IpAddr, SocketAddr};

use anyhow::Context;
use axum::{
    extract::{ConnectInfo, FromRequestParts},
    http::{HeaderMap, request::Parts},
};
use ipnet::IpNet;

use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

/// The client's address. `X-Forwarded-For` counts only as far as trusted proxies wrote it.
pub struct ClientIp(pub IpAddr);

impl FromRequestParts<AppState> for ClientIp {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .context("the router is served without ConnectInfo")?;
        let address = resolve_client_ip(peer.ip(), &parts.headers, &state.trusted_proxies);
        Ok(Self(address))
    }
}

/// Walks from the peer back through the forwarded addresses, and stops at the first untrusted one.
fn resolve_client_ip(peer: IpAddr, headers: &HeaderMap, trusted_proxies: &[IpNet]) -> IpAddr {
    let forwarded_addresses = headers
        .get_all("x-forwarded-for")
        .iter()
        .rev()
        .flat_map(|header| header.as_bytes().rsplit(|&byte| byte == b','))
        .map_while(|entry| str::from_utf8(entry).ok()?.trim().parse::<IpAddr>().ok());

    let mut client = peer.to_canonical();
    for address in forwarded_addresses {
        if !trusted_proxies.iter().any(|proxy| proxy.contains(&client)) {
            break;
        }
        client = address.to_canonical();
    }
    client
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_behind_proxy(peer: &str, forwarded_for: &str) -> String {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", forwarded_for.parse().unwrap());
        let trusted_proxies = ["10.0.0.0/8".parse().unwrap()];
        resolve_client_ip(peer.parse().unwrap(), &headers, &trusted_proxies).to_string()
    }

    #[test]
    fn ignores_the_header_of_an_untrusted_peer() {
        assert_eq!(resolve_behind_proxy("192.0.2.1", "192.0.2.9"), "192.0.2.1");
    }

    #[test]
    fn ignores_entries_that_the_client_supplied() {
        let client = resolve_behind_proxy("10.0.0.1", "192.0.2.9, 192.0.2.1, 10.0.0.2");

        assert_eq!(client, "192.0.2.1");
    }

    #[test]
    fn keeps_the_proxy_address_when_the_header_is_malformed() {
        assert_eq!(resolve_behind_proxy("10.0.0.1", "unknown"), "10.0.0.1");
    }
}
