//! The built-in exercises and starter templates.
//!
//! Each exercise is one file, `exercises/<region>/<slug>.toml`, and each template is one file,
//! `templates/<slug>.toml`. `docs/adding-an-exercise.md` describes both formats.

mod exercise;
mod loader;
mod template;

pub use exercise::{CatalogExercise, Dose, Equipment, Position, Region, derive_exercise_id};
pub use loader::{Catalog, CatalogError};
pub use template::{CatalogTemplate, TemplateItem};
