//! Reads and erases boxes of the ISO base media file format (MP4 and QuickTime).

use std::io::{self, Read, Seek, SeekFrom, Write};
use std::ops::Range;

use crate::media::MediaError;

pub type BoxType = [u8; 4];

const HEADER_BYTES: u64 = 8;
/// Bounds the memory and time that one container can cost.
const MAX_CHILD_COUNT: usize = 4096;
/// A table of this size indexes more than four hours of video at 60 fps.
const MAX_PAYLOAD_BYTES: u64 = 4 * 1024 * 1024;

#[derive(Clone, Debug)]
pub struct Mp4Box {
    pub box_type: BoxType,
    /// File offset of the header.
    pub offset: u64,
    /// File offsets of the content after the header.
    pub payload: Range<u64>,
}

pub fn create_malformed_error(reason: &str) -> MediaError {
    MediaError::Malformed(reason.to_owned())
}

fn read_array<const N: usize>(file: &mut impl Read) -> io::Result<[u8; N]> {
    let mut bytes = [0; N];
    file.read_exact(&mut bytes)?;
    Ok(bytes)
}

/// Lists the boxes that fill `range`. QuickTime may end a container with a few bytes of padding.
pub fn list_boxes(
    file: &mut (impl Read + Seek),
    range: &Range<u64>,
) -> Result<Vec<Mp4Box>, MediaError> {
    let mut boxes = Vec::new();
    let mut offset = range.start;
    while range.end - offset >= HEADER_BYTES {
        if boxes.len() == MAX_CHILD_COUNT {
            return Err(MediaError::Malformed(format!(
                "a container has more than {MAX_CHILD_COUNT} boxes"
            )));
        }
        file.seek(SeekFrom::Start(offset))?;
        let short_size = u32::from_be_bytes(read_array(file)?);
        let box_type = read_array(file)?;
        let remaining_bytes = range.end - offset;
        let (header_size, size) = match short_size {
            0 => (HEADER_BYTES, remaining_bytes),
            1 if remaining_bytes >= 2 * HEADER_BYTES => {
                (2 * HEADER_BYTES, u64::from_be_bytes(read_array(file)?))
            }
            _ => (HEADER_BYTES, u64::from(short_size)),
        };
        if !(header_size..=remaining_bytes).contains(&size) {
            return Err(MediaError::Malformed(format!(
                "box at offset {offset} has size {size}, with {remaining_bytes} bytes remaining"
            )));
        }
        boxes.push(Mp4Box {
            box_type,
            offset,
            payload: offset + header_size..offset + size,
        });
        offset += size;
    }
    Ok(boxes)
}

/// Returns the first descendant of `parent` along `path`.
pub fn find_descendant(
    file: &mut (impl Read + Seek),
    parent: &Mp4Box,
    path: &[&BoxType],
) -> Result<Option<Mp4Box>, MediaError> {
    let Some((box_type, remaining_path)) = path.split_first() else {
        return Ok(Some(parent.clone()));
    };
    let children = list_boxes(file, &parent.payload)?;
    match children.iter().find(|child| child.box_type == **box_type) {
        Some(child) => find_descendant(file, child, remaining_path),
        None => Ok(None),
    }
}

/// Reads the payload of `source` as big-endian 32-bit words.
pub fn read_words(file: &mut (impl Read + Seek), source: &Mp4Box) -> Result<Vec<u32>, MediaError> {
    let byte_count = source.payload.end - source.payload.start;
    if byte_count > MAX_PAYLOAD_BYTES {
        return Err(MediaError::Malformed(format!(
            "a table has {byte_count} bytes, above the limit of {MAX_PAYLOAD_BYTES}"
        )));
    }
    let mut bytes = vec![0; byte_count as usize];
    file.seek(SeekFrom::Start(source.payload.start))?;
    file.read_exact(&mut bytes)?;
    let (words, _) = bytes.as_chunks();
    Ok(words.iter().copied().map(u32::from_be_bytes).collect())
}

pub fn write_zeros(file: &mut (impl Write + Seek), range: &Range<u64>) -> io::Result<()> {
    file.seek(SeekFrom::Start(range.start))?;
    io::copy(&mut io::repeat(0).take(range.end - range.start), file)?;
    Ok(())
}

/// Turns `target` into a zero-filled `free` box of the same size, which players skip.
pub fn erase_box(file: &mut (impl Write + Seek), target: &Mp4Box) -> io::Result<()> {
    file.seek(SeekFrom::Start(target.offset + 4))?;
    file.write_all(b"free")?;
    write_zeros(file, &target.payload)
}
