//! Locates the samples of a track from its sample tables.

use std::io::{Read, Seek};
use std::ops::Range;

use super::boxes::{BoxType, Mp4Box, create_malformed_error, find_descendant, read_words};
use crate::media::MediaError;

/// Returns the file ranges of the chunks (runs of consecutive samples) of `track`.
pub fn list_chunk_ranges(
    file: &mut (impl Read + Seek),
    track: &Mp4Box,
) -> Result<Vec<Range<u64>>, MediaError> {
    let mut read_table = |box_type: &BoxType| {
        find_descendant(file, track, &[b"mdia", b"minf", b"stbl", box_type])?
            .map(|table| read_words(file, &table))
            .transpose()
    };
    let chunk_offsets: Vec<u64> = match (read_table(b"stco")?, read_table(b"co64")?) {
        (Some(table), _) => table.into_iter().skip(2).map(u64::from).collect(),
        (None, Some(table)) => table
            .chunks_exact(2)
            .skip(1)
            .map(|words| u64::from(words[0]) << 32 | u64::from(words[1]))
            .collect(),
        (None, None) => Vec::new(),
    };
    let chunk_runs = read_table(b"stsc")?.unwrap_or_default();
    let sample_sizes = read_table(b"stsz")?.unwrap_or_default();
    compute_chunk_ranges(&chunk_offsets, &chunk_runs, &sample_sizes)
        .ok_or_else(|| create_malformed_error("the sample tables of a track are inconsistent"))
}

/// `stsc` is `[version, count, (first_chunk, samples_per_chunk, description)...]`.
/// `stsz` is `[version, uniform_size, count, size...]`, with sizes only if `uniform_size` is 0.
fn compute_chunk_ranges(offsets: &[u64], stsc: &[u32], stsz: &[u32]) -> Option<Vec<Range<u64>>> {
    if offsets.is_empty() {
        return Some(Vec::new());
    }
    let mut runs = stsc.get(2..)?.chunks_exact(3).peekable();
    let uniform_size = *stsz.get(1)?;
    let mut remaining_sizes = stsz.get(3..)?;
    let mut sample_count = 0;
    let mut ranges = Vec::with_capacity(offsets.len());
    for (chunk_number, &offset) in (1..).zip(offsets) {
        while let Some(run) = runs.next_if(|run| run[0] <= chunk_number) {
            sample_count = run[1];
        }
        let byte_count = if uniform_size == 0 {
            let sizes = remaining_sizes.split_off(..sample_count as usize)?;
            sizes.iter().copied().map(u64::from).sum()
        } else {
            u64::from(uniform_size) * u64::from(sample_count)
        };
        ranges.push(offset..offset.checked_add(byte_count)?);
    }
    Some(ranges)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn sums_sample_sizes_across_chunk_runs() {
        let stsc = [0, 2, 1, 2, 1, 3, 1, 1];
        let stsz = [0, 0, 5, 1, 2, 3, 4, 5];

        let ranges = compute_chunk_ranges(&[100, 200, 300], &stsc, &stsz);

        assert_eq!(ranges, Some(vec![100..103, 200..207, 300..305]));
    }

    #[test]
    fn multiplies_a_uniform_sample_size() {
        let ranges = compute_chunk_ranges(&[100, 200], &[0, 1, 1, 3, 1], &[0, 10, 6]);

        assert_eq!(ranges, Some(vec![100..130, 200..230]));
    }

    #[test]
    fn refuses_a_chunk_with_more_samples_than_sizes() {
        let ranges = compute_chunk_ranges(&[100], &[0, 1, 1, 3, 1], &[0, 0, 1, 10]);

        assert_eq!(ranges, None);
    }
}
