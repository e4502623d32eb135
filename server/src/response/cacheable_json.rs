//! A JSON body that is compressed once and revalidated by its entity tag.

use std::io::Write;

use axum::http::{HeaderMap, HeaderName, StatusCode, header};
use axum::response::{IntoResponse, Response};
use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use bytes::Bytes;
use flate2::Compression;
use flate2::write::{GzDecoder, GzEncoder};
use serde::Serialize;
use sha2::{Digest, Sha256};

use crate::error::{ApiError, ApiResult};

const REVALIDATE: &str = "private, no-cache";

/// Holds only the gzip form, which every phone accepts.
pub struct CacheableJson {
    entity_tag: String,
    gzip_body: Bytes,
}

impl CacheableJson {
    /// Serializes and compresses `value`. CPU-bound.
    pub fn encode(value: &impl Serialize) -> anyhow::Result<Self> {
        let json = serde_json::to_vec(value)?;
        let mut encoder = GzEncoder::new(Vec::new(), Compression::default());
        encoder.write_all(&json)?;
        Ok(Self {
            entity_tag: compute_entity_tag(&json),
            gzip_body: encoder.finish()?.into_boxed_slice().into(),
        })
    }

    pub fn build_response(&self, request_headers: &HeaderMap) -> ApiResult<Response> {
        build_conditional_response(&self.entity_tag, request_headers, || {
            let accepts_gzip = list_header_items(request_headers, header::ACCEPT_ENCODING)
                .any(|encoding| encoding.starts_with("gzip") && encoding != "gzip;q=0");
            if accepts_gzip {
                let encoding = [(header::CONTENT_ENCODING, "gzip")];
                return Ok((encoding, self.gzip_body.clone()).into_response());
            }
            let mut decoder = GzDecoder::new(Vec::new());
            decoder.write_all(&self.gzip_body)?;
            Ok(decoder.finish()?.into_response())
        })
    }
}

/// Answers with `value`, or with 304 if the client has it. For a body that differs between users.
pub fn build_revalidated_response(
    value: &impl Serialize,
    request_headers: &HeaderMap,
) -> ApiResult<Response> {
    let json = serde_json::to_vec(value).map_err(ApiError::internal)?;
    build_conditional_response(&compute_entity_tag(&json), request_headers, || {
        Ok(json.into_response())
    })
}

fn build_conditional_response(
    entity_tag: &str,
    request_headers: &HeaderMap,
    build_body: impl FnOnce() -> std::io::Result<Response>,
) -> ApiResult<Response> {
    // The tag is weak because the gzip and identity encodings share it.
    let weak_tag = format!("W/{entity_tag}");
    let headers = [
        (header::ETAG, weak_tag.as_str()),
        (header::CACHE_CONTROL, REVALIDATE),
        (header::VARY, "accept-encoding"),
    ];
    let is_unchanged = list_header_items(request_headers, header::IF_NONE_MATCH)
        .any(|tag| tag == weak_tag || tag == entity_tag);
    if is_unchanged {
        return Ok((StatusCode::NOT_MODIFIED, headers).into_response());
    }
    let content_type = [(header::CONTENT_TYPE, "application/json")];
    let body = build_body().map_err(ApiError::internal)?;
    Ok((headers, content_type, body).into_response())
}

fn compute_entity_tag(json: &[u8]) -> String {
    format!(
        "\"{}\"",
        BASE64_URL_SAFE_NO_PAD.encode(Sha256::digest(json))
    )
}

fn list_header_items(headers: &HeaderMap, name: HeaderName) -> impl Iterator<Item = &str> {
    headers
        .get_all(name)
        .into_iter()
        .filter_map(|value| value.to_str().ok())
        .flat_map(|value| value.split(','))
        .map(str::trim)
}
