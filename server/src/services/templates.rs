use limbwise_catalog::CatalogTemplate;
use sea_orm::sea_query::OnConflict;
use sea_orm::{ColumnTrait, EntityTrait, IntoActiveModel, PaginatorTrait, QueryFilter, QueryOrder};
use uuid::Uuid;

use super::access::build_id_conflict;
use super::program_assignment::require_usable_exercises;
use crate::catalog::get_catalog;
use crate::contract::programs::ExerciseDose;
use crate::contract::templates::{SaveTemplateRequest, Template};
use crate::entities::templates::{self, Column};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const MAX_TEMPLATES: u64 = 200;

/// Returns the clinician's own templates by name, then the built-in ones.
pub async fn list_templates(state: &AppState, clinician_id: Uuid) -> ApiResult<Vec<Template>> {
    let own_templates = templates::Entity::find()
        .filter(Column::ClinicianId.eq(clinician_id))
        .order_by_asc(Column::Name)
        .all(&state.db)
        .await?;
    let built_in_templates = get_catalog()
        .templates
        .iter()
        .map(convert_built_in_template);
    own_templates
        .into_iter()
        .map(convert_own_template)
        .chain(built_in_templates.map(Ok))
        .collect()
}

pub async fn save_template(
    state: &AppState,
    clinician_id: Uuid,
    id: Uuid,
    mut request: SaveTemplateRequest,
) -> ApiResult<Template> {
    let doses: Vec<&ExerciseDose> = request.items.iter().collect();
    require_usable_exercises(&state.db, clinician_id, &doses, |index| {
        format!("items[{index}].exerciseId")
    })
    .await?;
    let other_count = templates::Entity::find()
        .filter(Column::ClinicianId.eq(clinician_id))
        .filter(Column::Id.ne(id))
        .count(&state.db)
        .await?;
    if other_count >= MAX_TEMPLATES {
        let message = format!("a clinician can have {MAX_TEMPLATES} templates");
        return Err(ApiError::new(ErrorCode::LimitReached, message));
    }
    request.weekdays.sort_unstable();
    let template = templates::Model {
        id,
        clinician_id,
        name: request.name,
        weekdays: request.weekdays,
        sessions_per_day: request.sessions_per_day,
        items: serde_json::to_value(request.items).map_err(ApiError::internal)?,
        created_at: state.clock.now(),
    };
    let row_count = templates::Entity::insert(template.clone().into_active_model())
        .on_conflict(
            OnConflict::column(Column::Id)
                .update_columns([
                    Column::Name,
                    Column::Weekdays,
                    Column::SessionsPerDay,
                    Column::Items,
                ])
                .action_and_where(Column::ClinicianId.eq(clinician_id))
                .to_owned(),
        )
        .exec_without_returning(&state.db)
        .await?;
    if row_count == 0 {
        return Err(build_id_conflict());
    }
    convert_own_template(template)
}

pub async fn delete_template(state: &AppState, clinician_id: Uuid, id: Uuid) -> ApiResult<()> {
    let result = templates::Entity::delete_many()
        .filter(Column::Id.eq(id))
        .filter(Column::ClinicianId.eq(clinician_id))
        .exec(&state.db)
        .await?;
    (result.rows_affected == 1)
        .then_some(())
        .ok_or_else(|| ApiError::not_found("template"))
}

pub fn convert_own_template(template: templates::Model) -> ApiResult<Template> {
    Ok(Template {
        id: template.id,
        name: template.name,
        is_built_in: false,
        region: None,
        weekdays: template.weekdays,
        sessions_per_day: template.sessions_per_day,
        items: serde_json::from_value(template.items).map_err(ApiError::internal)?,
    })
}

fn convert_built_in_template(template: &CatalogTemplate) -> Template {
    let items = template.items.iter().map(|item| ExerciseDose {
        exercise_id: item.exercise_id,
        sets: item.dose.sets.into(),
        reps: item.dose.reps.into(),
        hold_seconds: item.dose.hold_seconds.into(),
        body_side: None,
        resistance: None,
        rest_seconds: None,
    });
    Template {
        id: template.id,
        name: template.name.clone(),
        is_built_in: true,
        region: Some(template.region),
        weekdays: template.weekdays.iter().copied().map(i16::from).collect(),
        sessions_per_day: template.sessions_per_day.into(),
        items: items.collect(),
    }
}
