//! Removes metadata, and with it every location, from an MP4 or QuickTime file.
//!
//! Cameras store locations in many vendor-specific boxes, so only the boxes that playback needs
//! are kept. The others are overwritten in place: no byte moves, so every offset stays valid.

mod boxes;
mod samples;

use std::io::{Read, Seek, SeekFrom, Write};

use self::boxes::{
    BoxType, Mp4Box, create_malformed_error, erase_box, find_descendant, list_boxes, read_words,
    write_zeros,
};
use super::MediaError;

const MAX_TRACK_COUNT: usize = 32;
const TOP_LEVEL_BOXES: &[&BoxType] = &[b"ftyp", b"moov", b"mdat", b"moof", b"mfra", b"sidx"];

/// Returns the children that playback needs, or `None` for a box that is kept whole.
fn get_required_children(box_type: &BoxType) -> Option<&'static [&'static BoxType]> {
    match box_type {
        b"moov" => Some(&[b"mvhd", b"trak", b"mvex", b"iods"]),
        b"trak" => Some(&[b"tkhd", b"tapt", b"edts", b"mdia"]),
        b"mdia" => Some(&[b"mdhd", b"hdlr", b"elng", b"minf"]),
        b"minf" => Some(&[b"vmhd", b"smhd", b"hdlr", b"dinf", b"stbl"]),
        b"moof" => Some(&[b"mfhd", b"traf"]),
        _ => None,
    }
}

/// Erases all metadata boxes, and all tracks other than video and sound, in `file`.
pub fn strip_video_metadata(file: &mut (impl Read + Write + Seek)) -> Result<(), MediaError> {
    let file_size = file.seek(SeekFrom::End(0))?;
    let top_level = list_boxes(file, &(0..file_size))?;
    let movies: Vec<_> = filter_boxes(&top_level, b"moov").collect();
    let [movie] = movies[..] else {
        return Err(create_malformed_error("a video must have one moov box"));
    };
    let data_tracks = list_data_tracks(file, movie)?;
    if !data_tracks.is_empty() && filter_boxes(&top_level, b"moof").next().is_some() {
        return Err(MediaError::UnsupportedType {
            detected_type: "a fragmented video with a metadata track",
        });
    }
    for track in &data_tracks {
        erase_samples(file, track, file_size)?;
        erase_box(file, track)?;
    }
    erase_optional_boxes(file, &top_level, TOP_LEVEL_BOXES)?;
    Ok(file.flush()?)
}

fn filter_boxes<'a>(boxes: &'a [Mp4Box], box_type: &BoxType) -> impl Iterator<Item = &'a Mp4Box> {
    boxes.iter().filter(move |item| item.box_type == *box_type)
}

/// Lists the tracks that are neither video nor sound: timed metadata, subtitles and timecodes.
fn list_data_tracks(
    file: &mut (impl Read + Seek),
    movie: &Mp4Box,
) -> Result<Vec<Mp4Box>, MediaError> {
    let children = list_boxes(file, &movie.payload)?;
    if filter_boxes(&children, b"trak").count() > MAX_TRACK_COUNT {
        return Err(MediaError::Malformed(format!(
            "a video must have at most {MAX_TRACK_COUNT} tracks"
        )));
    }
    let mut has_video = false;
    let mut data_tracks = Vec::new();
    for track in filter_boxes(&children, b"trak") {
        let handler = find_descendant(file, track, &[b"mdia", b"hdlr"])?
            .ok_or_else(|| create_malformed_error("a track has no hdlr box"))?;
        let handler_type = read_words(file, &handler)?
            .get(2)
            .map(|word| word.to_be_bytes());
        match handler_type.as_ref() {
            Some(b"vide") => has_video = true,
            Some(b"soun") => {}
            _ => data_tracks.push(track.clone()),
        }
    }
    if !has_video {
        return Err(create_malformed_error("a video must have a video track"));
    }
    Ok(data_tracks)
}

fn erase_samples(
    file: &mut (impl Read + Write + Seek),
    track: &Mp4Box,
    file_size: u64,
) -> Result<(), MediaError> {
    let mut chunks = samples::list_chunk_ranges(file, track)?;
    chunks.sort_by_key(|chunk| chunk.start);
    let mut previous_end = 0;
    for chunk in &chunks {
        if chunk.start < previous_end || chunk.end > file_size {
            return Err(create_malformed_error(
                "the samples of a track overlap or lie outside the file",
            ));
        }
        write_zeros(file, chunk)?;
        previous_end = chunk.end;
    }
    Ok(())
}

fn erase_optional_boxes(
    file: &mut (impl Read + Write + Seek),
    siblings: &[Mp4Box],
    required_types: &[&BoxType],
) -> Result<(), MediaError> {
    for sibling in siblings {
        if !required_types.contains(&&sibling.box_type) {
            erase_box(file, sibling)?;
        } else if let Some(required_children) = get_required_children(&sibling.box_type) {
            let children = list_boxes(file, &sibling.payload)?;
            erase_optional_boxes(file, &children, required_children)?;
        }
    }
    Ok(())
}

#[cfg(test)]
mod tests;
