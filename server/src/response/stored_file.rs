//! Streams a file from the store, whole or as one byte range.

use std::ops::Range;

use axum::body::Body;
use axum::http::{HeaderMap, StatusCode, header};
use axum::response::{IntoResponse, Response};
use http_range_header::parse_range_header;
use object_store::path::Path;
use object_store::{GetOptions, ObjectStore, ObjectStoreExt};

use crate::error::{ApiError, ApiResult, ErrorCode};

/// The caller has authorized the download.
pub async fn stream_stored_file(
    store: &dyn ObjectStore,
    key: &Path,
    content_type: &str,
    request_headers: &HeaderMap,
) -> ApiResult<Response> {
    let range_header = request_headers.get(header::RANGE);
    let mut range = None;
    if let Some(requested) = range_header.and_then(|value| value.to_str().ok()) {
        let file_size = store.head(key).await?.size;
        range = match resolve_range(requested, file_size) {
            Ok(range) => range,
            Err(error) => {
                let content_range = [(header::CONTENT_RANGE, format!("bytes */{file_size}"))];
                return Ok((content_range, error).into_response());
            }
        };
    }

    let is_partial = range.is_some();
    let file = store
        .get_opts(key, GetOptions::new().with_range(range))
        .await?;
    let Range { start, end } = file.range;
    let content_range = is_partial.then(|| {
        let value = format!("bytes {start}-{}/{}", end - 1, file.meta.size);
        [(header::CONTENT_RANGE, value)]
    });
    let status = if is_partial {
        StatusCode::PARTIAL_CONTENT
    } else {
        StatusCode::OK
    };
    let headers = [
        (header::CONTENT_TYPE, content_type),
        (header::CONTENT_LENGTH, &(end - start).to_string()),
        (header::ACCEPT_RANGES, "bytes"),
    ];
    Ok((
        status,
        content_range,
        headers,
        Body::from_stream(file.into_stream()),
    )
        .into_response())
}

/// Returns `None` for a malformed or multi-range header, which RFC 9110 lets a server ignore.
fn resolve_range(header_value: &str, file_size: u64) -> ApiResult<Option<Range<u64>>> {
    let Ok(requested) = parse_range_header(header_value) else {
        return Ok(None);
    };
    if requested.ranges.len() != 1 {
        return Ok(None);
    }
    match requested.validate(file_size).as_deref() {
        Ok([range]) => Ok(Some(*range.start()..range.end() + 1)),
        _ => Err(ApiError::new(
            ErrorCode::RangeNotSatisfiable,
            format!("Range must lie within the file's {file_size} bytes"),
        )),
    }
}
