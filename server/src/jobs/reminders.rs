//! Turns the reminders that have become due into jobs, one for each patient and date.

use std::collections::BTreeMap;

use chrono::{Datelike, NaiveDate, NaiveTime};
use chrono_tz::Tz;
use sea_orm::{
    ColumnTrait, Condition, DbErr, EntityTrait, ExprTrait, QueryFilter, QueryOrder, QuerySelect,
    QueryTrait,
    sea_query::{Expr, SelectStatement, extension::postgres::PgFunc},
};
use uuid::Uuid;

use super::{Job, enqueue_all};
use crate::{
    entities::{
        programs::{self, ProgramStatus},
        sessions::{self, SessionStatus},
        users::{self, Role},
    },
    rules::reminders::find_due_reminder_date,
    state::AppState,
};

/// A time zone name and a local reminder time.
type ReminderSetting = (String, NaiveTime);

pub async fn enqueue_due_reminders(state: &AppState) -> Result<(), DbErr> {
    let now = state.clock.now();
    let settings: Vec<ReminderSetting> = users::Entity::find()
        .select_only()
        .columns([users::Column::TimeZone, users::Column::ReminderTime])
        .distinct()
        .filter(users::Column::Role.eq(Role::Patient))
        .into_tuple()
        .all(&state.db)
        .await?;

    let mut due_settings_by_date = BTreeMap::<NaiveDate, Vec<ReminderSetting>>::new();
    for (zone_name, reminder_time) in settings {
        let Ok(zone) = zone_name.parse::<Tz>() else {
            tracing::error!(zone_name, "skipped reminders in an unknown time zone");
            continue;
        };
        if let Some(date) = find_due_reminder_date(now, reminder_time, zone) {
            due_settings_by_date
                .entry(date)
                .or_default()
                .push((zone_name, reminder_time));
        }
    }

    for (date, due_settings) in due_settings_by_date {
        let patient_ids = list_patients_to_remind(state, date, due_settings).await?;
        let reminders = patient_ids
            .into_iter()
            .map(|user_id| Job::Reminder { user_id, date });
        enqueue_all(&state.db, now, reminders).await?;
    }
    Ok(())
}

async fn list_patients_to_remind(
    state: &AppState,
    date: NaiveDate,
    settings: Vec<ReminderSetting>,
) -> Result<Vec<Uuid>, DbErr> {
    let setting_columns = Expr::tuple([
        users::Column::TimeZone.into_expr(),
        users::Column::ReminderTime.into_expr(),
    ]);
    let weekday = date.weekday().num_days_from_sunday() as i16;
    let schedules_date = Condition::all()
        .add(programs::Column::EffectiveFrom.lte(date))
        .add(
            Condition::any()
                .add(programs::Column::EffectiveTo.is_null())
                .add(programs::Column::EffectiveTo.gte(date)),
        )
        .add(Expr::val(weekday).eq(PgFunc::any(programs::Column::Weekdays.into_expr())));
    let is_active = Condition::all().add(programs::Column::Status.eq(ProgramStatus::Active));

    users::Entity::find()
        .select_only()
        .column(users::Column::Id)
        .filter(setting_columns.in_tuples(settings))
        // After an edit, today's schedule still belongs to the archived version.
        .filter(Expr::exists(select_programs_of_user(schedules_date)))
        .filter(Expr::exists(select_programs_of_user(is_active)))
        .filter(Expr::exists(select_completed_sessions_of_user(date)).not())
        // Instances insert in the same order, so their inserts cannot deadlock.
        .order_by_asc(users::Column::Id)
        .into_tuple()
        .all(&state.db)
        .await
}

fn select_programs_of_user(condition: Condition) -> SelectStatement {
    programs::Entity::find()
        .filter(
            programs::Column::PatientId
                .into_expr()
                .eq(users::Column::Id.into_expr()),
        )
        .filter(condition)
        .into_query()
}

fn select_completed_sessions_of_user(date: NaiveDate) -> SelectStatement {
    sessions::Entity::find()
        .filter(
            sessions::Column::PatientId
                .into_expr()
                .eq(users::Column::Id.into_expr()),
        )
        .filter(sessions::Column::ScheduledDate.eq(date))
        .filter(sessions::Column::Status.eq(SessionStatus::Completed))
        .into_query()
}
