//! A starter template and its file format.

use serde::Deserialize;
use uuid::{Uuid, uuid};

use crate::{CatalogError, CatalogExercise, Dose, Region};

const TEMPLATE_NAMESPACE: Uuid = uuid!("b0d4a6c2-8e39-47f1-b5a7-19c60f2e7d84");

/// A starting point for a program.
#[derive(Debug, Clone)]
pub struct CatalogTemplate {
    /// Derived from `slug`, so it is the same in every database.
    pub id: Uuid,
    /// The file name without its extension.
    pub slug: String,
    /// The region and the stage, as in "Knee: early mobility".
    pub name: String,
    pub region: Region,
    /// The suggested days, where 0 is Sunday.
    pub weekdays: Vec<u8>,
    pub sessions_per_day: u8,
    pub items: Vec<TemplateItem>,
}

/// One exercise of a template.
#[derive(Debug, Clone, Copy)]
pub struct TemplateItem {
    pub exercise_id: Uuid,
    pub dose: Dose,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct TemplateFile {
    name: String,
    region: Region,
    weekdays: Vec<u8>,
    sessions_per_day: u8,
    exercises: Vec<TemplateFileItem>,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct TemplateFileItem {
    slug: String,
    dose: Option<Dose>,
}

impl CatalogTemplate {
    /// Parses the text of a template file. An item without a dose takes its exercise's default.
    pub(crate) fn parse(
        slug: &str,
        source: &str,
        exercises: &[CatalogExercise],
    ) -> Result<Self, CatalogError> {
        let file: TemplateFile =
            toml::from_str(source).map_err(|source| CatalogError::from_toml(slug, source))?;
        let resolve_item = |item: TemplateFileItem| {
            let exercise = exercises
                .iter()
                .find(|exercise| exercise.slug == item.slug)
                .ok_or_else(|| CatalogError::UnknownExercise {
                    template_slug: slug.to_owned(),
                    exercise_slug: item.slug,
                })?;
            Ok(TemplateItem {
                exercise_id: exercise.id,
                dose: item.dose.unwrap_or(exercise.default_dose),
            })
        };
        Ok(Self {
            id: Uuid::new_v5(&TEMPLATE_NAMESPACE, slug.as_bytes()),
            slug: slug.to_owned(),
            name: file.name,
            region: file.region,
            weekdays: file.weekdays,
            sessions_per_day: file.sessions_per_day,
            items: file
                .exercises
                .into_iter()
                .map(resolve_item)
                .collect::<Result<_, _>>()?,
        })
    }
}
