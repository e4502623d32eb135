use std::io::Cursor;
use std::ops::Range;

use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::*;

/// Has a location in `©xyz`, `loci`, an XMP box and a timed text track. `moov` is first.
const MP4: &[u8] = include_bytes!("../../../tests/fixtures/media/geotagged.mp4");
/// Has a location in Apple's `mdta` keys, `©xyz`, XMP and a timed text track. `moov` is last.
const MOV: &[u8] = include_bytes!("../../../tests/fixtures/media/geotagged.mov");

fn strip_copy(video: &[u8]) -> Result<Vec<u8>, MediaError> {
    let mut file = Cursor::new(video.to_vec());
    strip_video_metadata(&mut file)?;
    Ok(file.into_inner())
}

fn contains_bytes(file: &[u8], pattern: &[u8]) -> bool {
    file.windows(pattern.len()).any(|window| window == pattern)
}

fn list_chunks_by_track(video: &[u8]) -> Vec<Vec<Range<u64>>> {
    let mut file = Cursor::new(video);
    let top_level = list_boxes(&mut file, &(0..video.len() as u64)).unwrap();
    let movie = filter_boxes(&top_level, b"moov").next().unwrap();
    filter_boxes(&list_boxes(&mut file, &movie.payload).unwrap(), b"trak")
        .map(|track| samples::list_chunk_ranges(&mut file, track).unwrap())
        .collect()
}

#[test]
fn removes_every_kind_of_location() {
    let cases: [(&[u8], &[u8]); 9] = [
        (MP4, b"\xA9xyz"),
        (MP4, b"loci"),
        (MP4, b"GPSLatitude"),
        (MP4, b"GPS(51.5007"),
        (MP4, b"51.5007"),
        (MOV, b"location.ISO6709"),
        (MOV, b"GPSLatitude"),
        (MOV, b"GPS(51.5007"),
        (MOV, b"51.5007"),
    ];
    for (video, marker) in cases {
        let name = marker.escape_ascii();
        assert!(contains_bytes(video, marker), "the fixture lacks {name}");

        let stripped = strip_copy(video).unwrap();

        assert!(!contains_bytes(&stripped, marker), "{name} remains");
    }
}

#[test]
fn keeps_video_and_sound_samples_at_their_offsets() {
    for video in [MP4, MOV] {
        let stripped = strip_copy(video).unwrap();

        let tracks = list_chunks_by_track(&stripped);
        assert_eq!(tracks, list_chunks_by_track(video)[..2]);
        for chunk in tracks.concat() {
            let range = chunk.start as usize..chunk.end as usize;
            assert_eq!(stripped[range.clone()], video[range]);
        }
    }
}

#[test]
fn erases_a_box_with_a_64_bit_size() {
    let video = [MP4, b"\0\0\0\x01uuid", &22_u64.to_be_bytes(), b"secret"].concat();

    let stripped = strip_copy(&video).unwrap();

    assert!(stripped.ends_with(b"free\0\0\0\0\0\0\0\x16\0\0\0\0\0\0"));
}

#[test]
fn refuses_a_truncated_video() {
    let result = strip_copy(&MOV[..MOV.len() / 2]);

    assert!(matches!(result, Err(MediaError::Malformed(_))));
}

#[test]
fn refuses_a_fragmented_video_with_a_metadata_track() {
    let result = strip_copy(&[MP4, b"\0\0\0\x08moof"].concat());

    assert!(matches!(result, Err(MediaError::UnsupportedType { .. })));
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

    #[test]
    fn a_corrupt_video_is_refused_or_keeps_its_size(
        edits in prop::collection::vec((0..MP4.len(), any::<u8>()), 1..40),
    ) {
        let mut video = MP4.to_vec();
        for (index, byte) in edits {
            video[index] = byte;
        }

        match strip_copy(&video) {
            Ok(stripped) => prop_assert_eq!(stripped.len(), video.len()),
            Err(error) => prop_assert!(!matches!(error, MediaError::Io(_)), "{error}"),
        }
    }
}
