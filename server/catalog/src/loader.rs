//! Loads the data files that are embedded in the binary.

use std::path::Path;

use include_dir::{Dir, File, include_dir};
use serde::Deserialize;
use serde::de::value::{Error as ValueError, StrDeserializer};

use crate::{CatalogError, CatalogExercise, CatalogTemplate, Region};

static EXERCISE_FILES: Dir<'_> = include_dir!("$CARGO_MANIFEST_DIR/exercises");
static TEMPLATE_FILES: Dir<'_> = include_dir!("$CARGO_MANIFEST_DIR/templates");

/// Every built-in exercise and template, each list sorted by name.
#[derive(Debug, Clone)]
pub struct Catalog {
    pub exercises: Vec<CatalogExercise>,
    pub templates: Vec<CatalogTemplate>,
}

impl Catalog {
    /// Parses the embedded data files.
    pub fn load() -> Result<Self, CatalogError> {
        let mut exercises = EXERCISE_FILES
            .dirs()
            .flat_map(list_sources)
            .map(|(path, source)| Self::parse_exercise_file(path, &source))
            .collect::<Result<Vec<_>, _>>()?;
        exercises.sort_by(|left, right| left.name.cmp(&right.name));

        let mut templates = list_sources(&TEMPLATE_FILES)
            .map(|(path, source)| CatalogTemplate::parse(&get_slug(path), &source, &exercises))
            .collect::<Result<Vec<_>, _>>()?;
        templates.sort_by(|left, right| left.name.cmp(&right.name));

        Ok(Self {
            exercises,
            templates,
        })
    }

    /// Parses `source`, taking the region and the slug from a `path` that ends in
    /// `<region>/<slug>.toml`.
    pub fn parse_exercise_file(path: &Path, source: &str) -> Result<CatalogExercise, CatalogError> {
        let directory_name = path.parent().and_then(Path::file_name).unwrap_or_default();
        let region = Region::deserialize(StrDeserializer::<ValueError>::new(
            &directory_name.to_string_lossy(),
        ))
        .map_err(|_| CatalogError::UnknownRegion(path.to_owned()))?;
        let slug = get_slug(path);
        CatalogExercise::parse(&slug, region, source)
            .map_err(|source| CatalogError::from_toml(&slug, source))
    }
}

fn list_sources(directory: &'static Dir<'_>) -> impl Iterator<Item = (&'static Path, String)> {
    let is_toml = |file: &&File<'_>| file.path().extension().is_some_and(|name| name == "toml");
    directory.files().filter(is_toml).map(|file| {
        (
            file.path(),
            String::from_utf8_lossy(file.contents()).into_owned(),
        )
    })
}

fn get_slug(path: &Path) -> String {
    path.file_stem()
        .unwrap_or_default()
        .to_string_lossy()
        .into_owned()
}
