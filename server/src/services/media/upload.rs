//! Receives an upload, removes its metadata and stores it.
//!
//! The body streams into an anonymous temporary file, because a video's index can follow its
//! samples. Nothing reaches the file store before it is sanitized.

use std::fs::File;
use std::io::{self, BufReader, Seek};
use std::sync::LazyLock;

use bytes::Bytes;
use chrono::TimeDelta;
use futures_util::{Stream, TryStreamExt};
use object_store::ObjectStoreExt;
use object_store::buffered::BufWriter;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, EntityTrait, IntoActiveModel, PaginatorTrait, QueryFilter,
    TransactionTrait,
};
use tokio::io::AsyncWriteExt;
use uuid::Uuid;

use super::{build_unused_condition, delete_media, list_file_keys};
use crate::blocking::BlockingPool;
use crate::contract::media::Media;
use crate::entities::media::{Column, Entity, Model};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::media::photo::{NormalizedPhoto, normalize_photo};
use crate::media::video::strip_video_metadata;
use crate::media::{MediaError, MediaFormat, SIGNATURE_BYTES, detect_format};
use crate::services::accounts::lock_user;
use crate::services::files::{PendingFiles, build_media_key, build_thumbnail_key};
use crate::state::AppState;

/// An upload that no exercise uses for this long is deleted at its owner's next upload.
pub const UNUSED_MEDIA_LIFETIME: TimeDelta = TimeDelta::hours(24);
pub const MAX_UNUSED_MEDIA_COUNT: u64 = 50;
/// Parts of a video in flight to the store, of 10 MiB each.
const MAX_CONCURRENT_PARTS: usize = 2;

/// One photo can take 256 MiB to decode.
static SANITIZER_POOL: LazyLock<BlockingPool> = LazyLock::new(|| BlockingPool::new(2));

enum SanitizedMedia {
    Photo(NormalizedPhoto),
    Video { file: File, byte_count: u64 },
}

pub async fn upload_media(
    state: &AppState,
    owner_id: Uuid,
    chunks: impl Stream<Item = ApiResult<Bytes>> + Unpin,
) -> ApiResult<Media> {
    enforce_unused_media_limits(state, owner_id).await?;
    let (format, file) = receive_file(chunks).await?;
    let sanitized = SANITIZER_POOL
        .run_task(move || sanitize_file(format, file))
        .await??;
    let media = Model {
        id: Uuid::new_v4(),
        owner_id: Some(owner_id),
        content_type: format.get_stored_content_type().to_owned(),
        byte_count: match &sanitized {
            SanitizedMedia::Photo(photo) => photo.full.len() as i64,
            SanitizedMedia::Video { byte_count, .. } => *byte_count as i64,
        },
        created_at: state.clock.now(),
    };

    let pending_files = PendingFiles::register(state, &list_file_keys(&media)).await?;
    store_files(state, media.id, sanitized).await?;
    let txn = state.db.begin().await?;
    lock_user(&txn, owner_id).await?;
    let saved = media.into_active_model().insert(&txn).await?;
    pending_files.keep(&txn).await?;
    txn.commit().await?;
    Ok(saved.into())
}

async fn enforce_unused_media_limits(state: &AppState, owner_id: Uuid) -> ApiResult<()> {
    let now = state.clock.now();
    let unused = build_unused_condition().add(Column::OwnerId.eq(owner_id));
    let expired = unused
        .clone()
        .add(Column::CreatedAt.lte(now - UNUSED_MEDIA_LIFETIME));
    let txn = state.db.begin().await?;
    lock_user(&txn, owner_id).await?;
    delete_media(&txn, now, expired).await?;
    let unused_count = Entity::find().filter(unused).count(&txn).await?;
    txn.commit().await?;
    if unused_count >= MAX_UNUSED_MEDIA_COUNT {
        let message = format!(
            "a clinician has at most {MAX_UNUSED_MEDIA_COUNT} uploads a day that no exercise uses"
        );
        return Err(ApiError::new(ErrorCode::LimitReached, message));
    }
    Ok(())
}

/// Stops reading as soon as the type or the size is known to be unacceptable.
async fn receive_file(
    mut chunks: impl Stream<Item = ApiResult<Bytes>> + Unpin,
) -> ApiResult<(MediaFormat, File)> {
    let mut head = Vec::new();
    while head.len() < SIGNATURE_BYTES
        && let Some(chunk) = chunks.try_next().await?
    {
        head.extend_from_slice(&chunk);
    }
    let format = detect_format(&head)?;

    let file = tokio::task::spawn_blocking(tempfile::tempfile).await?;
    let mut file = tokio::fs::File::from_std(file.map_err(ApiError::internal)?);
    let mut byte_count = 0;
    let mut next_chunk = Some(Bytes::from(head));
    while let Some(chunk) = next_chunk {
        byte_count += chunk.len() as u64;
        format.check_size(byte_count)?;
        file.write_all(&chunk).await.map_err(ApiError::internal)?;
        next_chunk = chunks.try_next().await?;
    }
    file.flush().await.map_err(ApiError::internal)?;
    Ok((format, file.into_std().await))
}

fn sanitize_file(format: MediaFormat, mut file: File) -> Result<SanitizedMedia, MediaError> {
    if format == MediaFormat::Photo {
        file.rewind()?;
        return normalize_photo(BufReader::new(file)).map(SanitizedMedia::Photo);
    }
    strip_video_metadata(&mut file)?;
    file.rewind()?;
    let byte_count = file.metadata()?.len();
    Ok(SanitizedMedia::Video { file, byte_count })
}

async fn store_files(state: &AppState, media_id: Uuid, media: SanitizedMedia) -> ApiResult<()> {
    let (store, key) = (&state.file_store, build_media_key(media_id));
    match media {
        SanitizedMedia::Photo(photo) => {
            store.put(&key, photo.full.into()).await?;
            store
                .put(&build_thumbnail_key(media_id), photo.thumbnail.into())
                .await?;
        }
        SanitizedMedia::Video { file, .. } => {
            let writer = BufWriter::new(store.clone(), key);
            copy_to_store(file, writer.with_max_concurrency(MAX_CONCURRENT_PARTS))
                .await
                .map_err(|error| ApiError::unavailable("the file store", error))?;
        }
    }
    Ok(())
}

async fn copy_to_store(file: File, mut writer: BufWriter) -> io::Result<()> {
    const READ_BUFFER_BYTES: usize = 1024 * 1024;
    let file = tokio::fs::File::from_std(file);
    let mut reader = tokio::io::BufReader::with_capacity(READ_BUFFER_BYTES, file);
    if let Err(error) = tokio::io::copy_buf(&mut reader, &mut writer).await {
        writer.abort().await?;
        return Err(error);
    }
    writer.shutdown().await
}

impl From<MediaError> for ApiError {
    fn from(error: MediaError) -> Self {
        let code = match error {
            MediaError::TooLarge { .. } | MediaError::TooManyPixels => ErrorCode::PayloadTooLarge,
            MediaError::UnsupportedType { .. } | MediaError::Malformed(_) => {
                ErrorCode::UnsupportedMedia
            }
            MediaError::Io(cause) => return Self::internal(cause),
        };
        Self::new(code, error.to_string()).with_field("file")
    }
}
