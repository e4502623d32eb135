//! Responses with HTTP semantics beyond a JSON body: revalidation and byte ranges.

pub mod cacheable_json;
pub mod stored_file;
