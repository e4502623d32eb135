//! Closed curves in view box coordinates, as SVG path data or cubic Bézier segments.

use std::fmt;

use glam::{I16Vec2, Vec2};
use serde::{Serialize, Serializer};

/// The union of closed quadratic B-splines that all wind the same way.
///
/// Displays and serializes as SVG path data.
#[derive(Debug, Clone, PartialEq)]
pub struct Outline {
    pub(crate) splines: Vec<Vec<I16Vec2>>,
}

/// A closed curve whose last segment ends at `start`.
#[derive(Debug, Clone, PartialEq)]
pub struct Contour {
    pub start: [f32; 2],
    pub segments: Vec<CubicSegment>,
}

/// A cubic Bézier segment that starts where the previous one ends.
#[derive(Debug, Clone, Copy, PartialEq)]
pub struct CubicSegment {
    pub first_control: [f32; 2],
    pub second_control: [f32; 2],
    pub end: [f32; 2],
}

struct QuadraticSegment {
    start: Vec2,
    control: Vec2,
    end: Vec2,
}

fn list_segments(spline: &[I16Vec2]) -> Vec<QuadraticSegment> {
    let get_point = |index: usize| spline[index % spline.len()].as_vec2();
    (0..spline.len())
        .map(|index| QuadraticSegment {
            start: get_point(index).midpoint(get_point(index + 1)),
            control: get_point(index + 1),
            end: get_point(index + 1).midpoint(get_point(index + 2)),
        })
        .collect()
}

impl Outline {
    /// Converts the outline for formats that have only cubic curves, such as PDF.
    pub fn to_contours(&self) -> Vec<Contour> {
        self.splines
            .iter()
            .map(|spline| {
                let segments = list_segments(spline);
                Contour {
                    start: segments[0].start.into(),
                    segments: segments
                        .iter()
                        .map(|segment| CubicSegment {
                            first_control: segment.start.lerp(segment.control, 2.0 / 3.0).into(),
                            second_control: segment.end.lerp(segment.control, 2.0 / 3.0).into(),
                            end: segment.end.into(),
                        })
                        .collect(),
                }
            })
            .collect()
    }
}

/// Writes `command` and its numbers with the fewest separators that SVG allows.
fn write_command(
    formatter: &mut fmt::Formatter<'_>,
    command: char,
    points: impl IntoIterator<Item = Vec2>,
) -> fmt::Result {
    write!(formatter, "{command}")?;
    let numbers = points.into_iter().flat_map(|point| point.to_array());
    for (index, number) in numbers.enumerate() {
        let separator = if index > 0 && number >= 0.0 { " " } else { "" };
        write!(formatter, "{separator}{number}")?;
    }
    Ok(())
}

impl fmt::Display for Outline {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        for spline in &self.splines {
            let segments = list_segments(spline);
            let QuadraticSegment {
                start,
                control,
                end,
            } = segments[0];
            write_command(formatter, 'M', [start])?;
            write_command(formatter, 'q', [control - start, end - start])?;
            // `t` reflects the previous control point, which yields the next one of a B-spline.
            let offsets = segments[1..]
                .iter()
                .map(|segment| segment.end - segment.start);
            write_command(formatter, 't', offsets)?;
            formatter.write_str("z")?;
        }
        Ok(())
    }
}

impl Serialize for Outline {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_str(self)
    }
}
