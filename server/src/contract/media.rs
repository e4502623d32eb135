//! Uploaded photos and videos.

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::exercises::MediaType;
use crate::entities::media;

/// The bytes of a file.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct FileContent(pub Vec<u8>);

#[derive(ToSchema)]
pub struct UploadMediaRequest {
    /// A JPEG, PNG or WebP photo of at most 25 MiB, or an MP4 or MOV video of at most 200 MiB.
    #[schema(value_type = String, format = Binary)]
    pub file: FileContent,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Media {
    pub id: Uuid,
    /// Relative to the API's address. Its content never changes.
    pub url: String,
    /// A small copy of the photo. Null for a video.
    #[schema(required)]
    pub thumbnail_url: Option<String>,
    pub media_type: MediaType,
    pub content_type: String,
    pub byte_count: i64,
}

impl From<media::Model> for Media {
    fn from(row: media::Model) -> Self {
        let media_type = row.get_media_type();
        Self {
            id: row.id,
            url: build_media_url(row.id),
            thumbnail_url: build_thumbnail_url(row.id, media_type),
            media_type,
            content_type: row.content_type,
            byte_count: row.byte_count,
        }
    }
}

pub fn build_media_url(media_id: Uuid) -> String {
    format!("/media/{media_id}")
}

pub fn build_thumbnail_url(media_id: Uuid, media_type: MediaType) -> Option<String> {
    (media_type == MediaType::Image).then(|| format!("/media/{media_id}/thumbnail"))
}
