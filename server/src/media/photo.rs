//! Re-encodes a photo upright, downscaled and without metadata.

use std::io::{BufRead, Seek};

use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageError, ImageReader, Limits, Rgb, RgbImage};

use super::MediaError;

pub const MAX_SIDE_PIXELS: u32 = 16_384;
pub const MAX_PIXEL_COUNT: u64 = 65_000_000;
const MAX_DECODED_BYTES: u64 = 256 * 1024 * 1024;
const FULL_SIDE_PIXELS: u32 = 1600;
const THUMBNAIL_SIDE_PIXELS: u32 = 640;
const JPEG_QUALITY: u8 = 85;

/// Two RGB JPEG encodings of one photo.
#[derive(Debug)]
pub struct NormalizedPhoto {
    pub full: Vec<u8>,
    /// Sized for list rows and the printed handout.
    pub thumbnail: Vec<u8>,
}

/// Decodes `source` and encodes its pixels alone, so no metadata survives. CPU-bound.
pub fn normalize_photo(source: impl BufRead + Seek) -> Result<NormalizedPhoto, MediaError> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_SIDE_PIXELS);
    limits.max_image_height = Some(MAX_SIDE_PIXELS);
    limits.max_alloc = Some(MAX_DECODED_BYTES);
    let mut reader = ImageReader::new(source).with_guessed_format()?;
    reader.limits(limits);

    let mut decoder = reader.into_decoder()?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_PIXEL_COUNT
        || decoder.total_bytes() > MAX_DECODED_BYTES
    {
        return Err(MediaError::TooManyPixels);
    }
    let orientation = decoder.orientation()?;

    // Rotation copies the pixels, so it follows the downscale.
    let mut full = downscale_image(DynamicImage::from_decoder(decoder)?, FULL_SIDE_PIXELS);
    full.apply_orientation(orientation);
    let full = flatten_onto_white(full);
    Ok(NormalizedPhoto {
        full: encode_jpeg(&full)?,
        thumbnail: encode_jpeg(&downscale_image(full, THUMBNAIL_SIDE_PIXELS))?,
    })
}

fn downscale_image(image: DynamicImage, max_side: u32) -> DynamicImage {
    if image.width().max(image.height()) <= max_side {
        return image;
    }
    image.thumbnail(max_side, max_side)
}

/// Converts to 8-bit RGB. Dropping the alpha channel would turn transparent areas black.
fn flatten_onto_white(image: DynamicImage) -> DynamicImage {
    if !image.has_alpha() {
        return image.into_rgb8().into();
    }
    let source = image.into_rgba8();
    RgbImage::from_fn(source.width(), source.height(), |x, y| {
        let [red, green, blue, alpha] = source.get_pixel(x, y).0.map(u32::from);
        Rgb([red, green, blue].map(|channel| (channel * alpha / 255 + 255 - alpha) as u8))
    })
    .into()
}

fn encode_jpeg(image: &DynamicImage) -> Result<Vec<u8>, ImageError> {
    let mut jpeg = Vec::new();
    image.write_with_encoder(JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY))?;
    Ok(jpeg)
}

impl From<ImageError> for MediaError {
    fn from(error: ImageError) -> Self {
        match error {
            ImageError::Limits(_) => Self::TooManyPixels,
            other => Self::Malformed(other.to_string()),
        }
    }
}

#[cfg(test)]
mod tests {
    use std::io::Cursor;

    use image::{GenericImageView, ImageFormat};

    use super::*;

    /// 64 × 32, red on the left and blue on the right, tagged "rotate 90° clockwise".
    const GEOTAGGED_PHOTO: &[u8] = include_bytes!("../../tests/fixtures/media/geotagged.jpg");

    fn encode_image(image: &DynamicImage, format: ImageFormat) -> Cursor<Vec<u8>> {
        let mut file = Cursor::new(Vec::new());
        image.write_to(&mut file, format).unwrap();
        file.set_position(0);
        file
    }

    fn decode_image(jpeg: &[u8]) -> DynamicImage {
        image::load_from_memory_with_format(jpeg, ImageFormat::Jpeg).unwrap()
    }

    #[test]
    fn turns_a_rotated_photo_upright() {
        let photo = normalize_photo(Cursor::new(GEOTAGGED_PHOTO)).unwrap();

        let image = decode_image(&photo.full);
        assert_eq!(image.dimensions(), (32, 64));
        assert!(image.get_pixel(16, 4)[0] > 200, "the red half is on top");
    }

    #[test]
    fn downscales_a_large_photo_in_proportion() {
        let file = encode_image(&DynamicImage::new_luma8(3200, 100), ImageFormat::Png);

        let photo = normalize_photo(file).unwrap();

        assert_eq!(decode_image(&photo.full).dimensions(), (1600, 50));
        assert_eq!(decode_image(&photo.thumbnail).dimensions(), (640, 20));
    }

    #[test]
    fn turns_transparent_pixels_white() {
        let file = encode_image(&DynamicImage::new_rgba8(8, 8), ImageFormat::WebP);

        let photo = normalize_photo(file).unwrap();

        assert_eq!(decode_image(&photo.full).get_pixel(4, 4).0, [255; 4]);
    }

    #[test]
    fn refuses_a_side_above_the_limit() {
        let image = DynamicImage::new_luma8(MAX_SIDE_PIXELS + 1, 1);

        let result = normalize_photo(encode_image(&image, ImageFormat::Png));

        assert!(matches!(result, Err(MediaError::TooManyPixels)));
    }

    #[test]
    fn refuses_a_pixel_count_above_the_limit_from_the_header_alone() {
        let mut jpeg = encode_jpeg(&DynamicImage::new_rgb8(8, 8)).unwrap();
        let frame_header = jpeg.windows(2).position(|pair| pair == [0xFF, 0xC0]);
        let dimensions = [9000_u16.to_be_bytes(); 2].concat();
        jpeg[frame_header.unwrap() + 5..][..4].copy_from_slice(&dimensions);

        let result = normalize_photo(Cursor::new(jpeg));

        assert!(matches!(result, Err(MediaError::TooManyPixels)));
    }

    #[test]
    fn refuses_a_truncated_photo() {
        let result = normalize_photo(Cursor::new(&GEOTAGGED_PHOTO[..100]));

        assert!(matches!(result, Err(MediaError::Malformed(_))));
    }
}
