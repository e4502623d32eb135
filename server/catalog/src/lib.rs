//! The built-in exercises and starter templates.
//!
//! Each exercise is one file, `exercises/<region>/<slug>.toml`, and each template is one file,
//! `templates/<slug>.toml`. `docs/adding-an-exercise.md` describes both formats.

mod check;
mod error;
mod exercise;
mod loader;
mod template;

pub use check::{Problem, check_exercises};
pub use error::CatalogError;
pub use exercise::{CatalogExercise, Dose, Position, Region, derive_exercise_id};
pub use limbwise_figure::Equipment;
pub use loader::Catalog;
pub use template::{CatalogTemplate, TemplateItem};
