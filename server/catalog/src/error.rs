//! The errors of loading the catalog.

use std::path::PathBuf;

/// A data file that cannot be loaded.
#[derive(Debug, thiserror::Error)]
pub enum CatalogError {
    #[error("{slug}.toml is invalid: {source}")]
    InvalidFile {
        slug: String,
        source: Box<toml::de::Error>,
    },
    #[error("{0} must be in a directory named after a region")]
    UnknownRegion(PathBuf),
    #[error("template {template_slug} lists {exercise_slug}, which is not the slug of an exercise")]
    UnknownExercise {
        template_slug: String,
        exercise_slug: String,
    },
}

impl CatalogError {
    pub(crate) fn from_toml(slug: &str, source: toml::de::Error) -> Self {
        Self::InvalidFile {
            slug: slug.to_owned(),
            source: Box::new(source),
        }
    }
}
