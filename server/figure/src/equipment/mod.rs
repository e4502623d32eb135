//! Equipment: its file format and the space that it occupies.

pub mod cuboid;
pub mod prop;
pub mod surface;
