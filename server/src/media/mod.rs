//! Validation of uploaded photos and videos, and removal of their metadata.

pub mod photo;
pub mod video;

use std::io;

/// Upper bound of a photo upload. A 48-megapixel phone JPEG is about 15 MiB.
pub const MAX_PHOTO_BYTES: u64 = 25 * 1024 * 1024;
/// Upper bound of a video upload. One minute of 4K at 30 fps from a phone is about 170 MiB.
pub const MAX_VIDEO_BYTES: u64 = 200 * 1024 * 1024;
/// Number of leading bytes that [`detect_format`] needs.
pub const SIGNATURE_BYTES: usize = 64;

#[derive(Debug, thiserror::Error)]
pub enum MediaError {
    #[error("file must be a JPEG, PNG or WebP photo or an MP4 or MOV video, got {detected_type}")]
    UnsupportedType { detected_type: &'static str },
    #[error("file must be at most {max_bytes} bytes for a {kind}")]
    TooLarge { kind: &'static str, max_bytes: u64 },
    #[error(
        "photo must have at most {} pixels and {} pixels a side",
        photo::MAX_PIXEL_COUNT,
        photo::MAX_SIDE_PIXELS
    )]
    TooManyPixels,
    #[error("file cannot be decoded: {0}")]
    Malformed(String),
    #[error(transparent)]
    Io(#[from] io::Error),
}

/// The accepted kinds of upload.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum MediaFormat {
    Photo,
    Mp4,
    QuickTime,
}

impl MediaFormat {
    /// Returns the content type of the stored file. Every photo is stored as JPEG.
    pub fn get_stored_content_type(self) -> &'static str {
        match self {
            Self::Photo => "image/jpeg",
            Self::Mp4 => "video/mp4",
            Self::QuickTime => "video/quicktime",
        }
    }

    /// Refuses a `byte_count` above the limit of this format.
    pub fn check_size(self, byte_count: u64) -> Result<(), MediaError> {
        let (kind, max_bytes) = match self {
            Self::Photo => ("photo", MAX_PHOTO_BYTES),
            Self::Mp4 | Self::QuickTime => ("video", MAX_VIDEO_BYTES),
        };
        if byte_count > max_bytes {
            return Err(MediaError::TooLarge { kind, max_bytes });
        }
        Ok(())
    }
}

/// Identifies an upload from its first [`SIGNATURE_BYTES`] bytes.
pub fn detect_format(signature: &[u8]) -> Result<MediaFormat, MediaError> {
    match infer::get(signature).map_or("unknown content", |kind| kind.mime_type()) {
        "image/jpeg" | "image/png" | "image/webp" => Ok(MediaFormat::Photo),
        "video/mp4" | "video/x-m4v" => Ok(MediaFormat::Mp4),
        "video/quicktime" => Ok(MediaFormat::QuickTime),
        detected_type => Err(MediaError::UnsupportedType { detected_type }),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn detects_a_quicktime_video_from_its_signature() {
        let video = include_bytes!("../../tests/fixtures/media/geotagged.mov");

        let format = detect_format(&video[..SIGNATURE_BYTES]).unwrap();

        assert_eq!(format, MediaFormat::QuickTime);
    }

    #[test]
    fn names_the_type_of_a_refused_file() {
        let error = detect_format(b"%PDF-1.7\n").unwrap_err();

        assert!(error.to_string().ends_with("got application/pdf"));
    }

    #[test]
    fn accepts_the_size_limit_and_refuses_one_byte_more() {
        for (format, max_bytes) in [
            (MediaFormat::Photo, MAX_PHOTO_BYTES),
            (MediaFormat::Mp4, MAX_VIDEO_BYTES),
        ] {
            assert!(format.check_size(max_bytes).is_ok());
            let error = format.check_size(max_bytes + 1).unwrap_err();
            assert!(error.to_string().contains(&max_bytes.to_string()));
        }
    }
}
