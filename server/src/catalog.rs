//! The built-in catalog, which is compiled into the binary and parsed once.

use std::sync::LazyLock;

use limbwise_catalog::{Catalog, CatalogExercise};
use uuid::Uuid;

static CATALOG: LazyLock<Catalog> =
    LazyLock::new(|| Catalog::load().expect("the catalog's tests validate its embedded files"));

pub fn get_catalog() -> &'static Catalog {
    &CATALOG
}

pub fn find_catalog_exercise(id: Uuid) -> Option<&'static CatalogExercise> {
    CATALOG.exercises.iter().find(|exercise| exercise.id == id)
}
