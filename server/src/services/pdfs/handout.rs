//! Gathers the content of a handout and renders it.

use std::sync::LazyLock;

use bytes::Bytes;
use chrono::Weekday;
use futures_util::future::try_join_all;
use limbwise_figure::Side;
use object_store::ObjectStoreExt;
use sea_orm::{
    ColumnTrait, EntityTrait, JoinType, QueryFilter, QueryOrder, QuerySelect, RelationTrait,
};
use uuid::Uuid;

use crate::blocking::BlockingPool;
use crate::contract::pdfs::PaperSize;
use crate::entities::exercises::{self, MediaType};
use crate::entities::prescriptions::{self, BodySide};
use crate::entities::programs;
use crate::error::{ApiError, ApiResult};
use crate::pdf::{Handout, HandoutExercise, HandoutPicture, render_handout};
use crate::rules::schedule::get_local_date;
use crate::services::accounts::get_user;
use crate::services::figures::get_print_drawings;
use crate::services::files::build_thumbnail_key;
use crate::state::AppState;

static RENDERER_POOL: LazyLock<BlockingPool> = LazyLock::new(|| BlockingPool::new(4));

pub async fn build_handout_file(
    state: &AppState,
    clinician_id: Uuid,
    program: &programs::Model,
    paper_size: PaperSize,
) -> ApiResult<Vec<u8>> {
    let patient = get_user(&state.db, program.patient_id).await?;
    let clinician = get_user(&state.db, clinician_id).await?;
    let rows: Vec<_> = prescriptions::Entity::find()
        .filter(prescriptions::Column::ProgramId.eq(program.id))
        .order_by_asc(prescriptions::Column::SortOrder)
        .join(JoinType::InnerJoin, prescriptions::Relation::Exercise.def())
        .select_two_required(exercises::Entity)
        .all(&state.db)
        .await?;
    let photos = try_join_all(rows.iter().map(|(_, exercise)| load_photo(state, exercise))).await?;

    let mut handout = Handout {
        paper_size,
        program_name: program.name.clone(),
        patient_name: patient.display_name,
        clinician_name: clinician.display_name,
        version: program.version,
        issue_date: get_local_date(program.created_at, &patient.time_zone),
        start_date: program.start_date,
        weekdays: program
            .weekdays
            .iter()
            .filter_map(|number| convert_weekday(*number))
            .collect(),
        sessions_per_day: program.sessions_per_day,
        precautions: program.precautions.clone(),
        exercises: Vec::new(),
    };
    let render = move || {
        handout.exercises = rows
            .into_iter()
            .zip(photos)
            .map(|((prescription, exercise), photo)| build_exercise(prescription, exercise, photo))
            .collect();
        render_handout(&handout)
    };
    RENDERER_POOL
        .run_task(render)
        .await?
        .map_err(ApiError::internal)
}

/// Programs number Sunday as 0, and chrono numbers Monday as 0.
fn convert_weekday(number: i16) -> Option<Weekday> {
    let weekday = Weekday::try_from(u8::try_from(number).ok()?).ok()?;
    Some(weekday.pred())
}

async fn load_photo(state: &AppState, exercise: &exercises::Model) -> ApiResult<Option<Bytes>> {
    let (Some(media_id), Some(MediaType::Image)) = (exercise.media_id, exercise.media_type) else {
        return Ok(None);
    };
    let file = state.file_store.get(&build_thumbnail_key(media_id)).await?;
    Ok(Some(file.bytes().await?))
}

/// Draws the exercise's figure if it has no photo. CPU-bound.
fn build_exercise(
    prescription: prescriptions::Model,
    exercise: exercises::Model,
    photo: Option<Bytes>,
) -> HandoutExercise {
    let side = match prescription.body_side {
        Some(BodySide::Left) => Side::Left,
        _ => Side::Right,
    };
    let picture = photo
        .map(|jpeg| HandoutPicture::Photo(jpeg.into()))
        .or_else(|| {
            let [start, end] = get_print_drawings(exercise.figure_id?, side)?.clone();
            Some(HandoutPicture::Figure { start, end })
        });
    HandoutExercise {
        name: exercise.name,
        sets: prescription.sets,
        reps: prescription.reps,
        hold_seconds: prescription.hold_seconds,
        rest_seconds: prescription.rest_seconds,
        side: prescription.body_side,
        resistance: prescription.resistance,
        note: prescription.note,
        setup_cues: exercise.setup_cues,
        performance_cues: exercise.performance_cues,
        picture,
        has_video: exercise.media_type == Some(MediaType::Video),
    }
}
