//! Keeps the prescriptions of recently read program versions, which never change once committed.

use std::collections::HashMap;
use std::sync::Arc;

use chrono::{DateTime, Utc};
use quick_cache::Weighter;
use quick_cache::sync::Cache;
use sea_orm::{ColumnTrait, DatabaseConnection, EntityTrait, QueryFilter, QueryOrder};
use uuid::Uuid;

use super::sql::group_rows;
use crate::entities::prescriptions::{Column, Entity, Model};
use crate::entities::programs;
use crate::error::{ApiError, ApiResult};

/// Holds about 20,000 programs of six exercises.
const MAX_CACHED_BYTES: u64 = 16 * 1024 * 1024;
const TYPICAL_PROGRAM_BYTES: u64 = 800;

/// A client chooses a version's id, and can choose that of a deleted one. The id alone could
/// therefore name another patient's cached prescriptions.
#[derive(PartialEq, Eq, Hash)]
struct VersionKey {
    id: Uuid,
    patient_id: Uuid,
    created_at: DateTime<Utc>,
}

impl From<&programs::Model> for VersionKey {
    fn from(program: &programs::Model) -> Self {
        Self {
            id: program.id,
            patient_id: program.patient_id,
            created_at: program.created_at,
        }
    }
}

#[derive(Clone)]
struct ByteWeighter;

impl Weighter<VersionKey, Arc<[Model]>> for ByteWeighter {
    fn weight(&self, _key: &VersionKey, rows: &Arc<[Model]>) -> u64 {
        let texts = rows.iter().flat_map(|row| [&row.resistance, &row.note]);
        let text_bytes: usize = texts.flatten().map(String::len).sum();
        (size_of_val(rows.as_ref()) + text_bytes) as u64
    }
}

pub struct PrescriptionCache {
    rows_by_version: Cache<VersionKey, Arc<[Model]>, ByteWeighter>,
}

impl Default for PrescriptionCache {
    fn default() -> Self {
        let version_count = (MAX_CACHED_BYTES / TYPICAL_PROGRAM_BYTES) as usize;
        Self {
            rows_by_version: Cache::with_weighter(version_count, MAX_CACHED_BYTES, ByteWeighter),
        }
    }
}

impl PrescriptionCache {
    /// Returns the ordered prescriptions of each program, with one query for all that are not
    /// cached. `db` is no transaction, so that nothing uncommitted is cached.
    pub async fn load_prescriptions(
        &self,
        db: &DatabaseConnection,
        programs: &[&programs::Model],
    ) -> ApiResult<Vec<Arc<[Model]>>> {
        let cached: Vec<Option<Arc<[Model]>>> = programs
            .iter()
            .map(|program| self.rows_by_version.get(&VersionKey::from(*program)))
            .collect();
        let missing_ids: Vec<Uuid> = programs
            .iter()
            .zip(&cached)
            .filter(|(_, rows)| rows.is_none())
            .map(|(program, _)| program.id)
            .collect();
        let mut stored = read_prescriptions(db, missing_ids).await?;
        let mut cache_stored_rows = |program: &programs::Model| {
            // A version has prescriptions unless its patient was deleted since it was read.
            let rows = stored.remove(&program.id);
            let rows: Arc<[Model]> = rows.ok_or_else(|| ApiError::not_found("program"))?.into();
            self.rows_by_version.insert(program.into(), rows.clone());
            Ok(rows)
        };
        programs
            .iter()
            .zip(cached)
            .map(|(program, rows)| rows.map_or_else(|| cache_stored_rows(program), Ok))
            .collect()
    }
}

async fn read_prescriptions(
    db: &DatabaseConnection,
    program_ids: Vec<Uuid>,
) -> ApiResult<HashMap<Uuid, Vec<Model>>> {
    if program_ids.is_empty() {
        return Ok(HashMap::new());
    }
    let rows = Entity::find()
        .filter(Column::ProgramId.eq_any(program_ids))
        .order_by_asc(Column::SortOrder)
        .all(db)
        .await?;
    Ok(group_rows(
        rows.into_iter().map(|row| (row.program_id, row)),
    ))
}
