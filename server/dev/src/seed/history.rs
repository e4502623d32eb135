//! The sessions and journal entries of a demo patient, day by day.

use chrono::{NaiveTime, TimeDelta};
use limbwise_server::auth::BearerToken;
use limbwise_server::clock::Clock;
use limbwise_server::contract::journal::SaveJournalEntryRequest;
use limbwise_server::contract::programs::Program;
use limbwise_server::contract::sessions::{SaveLogRequest, SaveSessionRequest};
use limbwise_server::entities::exercise_logs::SkipReason;
use limbwise_server::entities::sessions::SessionStatus;
use limbwise_server::rules::schedule::includes_weekday;
use limbwise_server::services::{accounts, alert_lists, alerts, journal, logs, sessions};
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};
use uuid::Uuid;

use super::cases::{Ending, JOURNAL_NOTES, SESSION_NOTES};
use super::{Clinic, Patient, programs};

const MINUTES_PER_EXERCISE: i64 = 4;
const INACTIVE_DAY_COUNT: i64 = 8;
const PAST_ALERT_AGE_DAYS: i64 = 21;

pub async fn seed_history(clinic: &Clinic, patient: &Patient) -> anyhow::Result<()> {
    let case = patient.case;
    let today = clinic.clock.present.date_naive();
    let start_date = match case.ending {
        Ending::NoProgram => return Ok(()),
        Ending::StartsLater => today + TimeDelta::days(3),
        _ => today - TimeDelta::days(case.day_count),
    };
    let user = accounts::get_user(&clinic.state.db, patient.id).await?;
    let auth_session = accounts::issue_token(&clinic.state.db, clinic.clock.present, user).await?;
    let mut history = History {
        clinic,
        patient,
        token: BearerToken::new(&auth_session.token),
        program: programs::assign_program(clinic, patient, start_date).await?,
        rng: StdRng::seed_from_u64(case.program_name.bytes().map(u64::from).sum()),
    };
    for age_days in (1..=(today - start_date).num_days()).rev() {
        history.seed_past_day(age_days).await?;
    }
    history.seed_ending().await?;
    Ok(accounts::sign_out(&clinic.state, patient.id, history.token).await?)
}

struct History<'a> {
    clinic: &'a Clinic,
    patient: &'a Patient,
    token: BearerToken,
    program: Program,
    rng: StdRng,
}

impl History<'_> {
    async fn seed_past_day(&mut self, age_days: i64) -> anyhow::Result<()> {
        let (clock, case) = (&self.clinic.clock, self.patient.case);
        if case.ending == Ending::StoppedExercising && age_days < INACTIVE_DAY_COUNT {
            return Ok(());
        }
        let date = clock.present.date_naive() - TimeDelta::days(age_days);
        clock.set(date.and_time(NaiveTime::MIN).and_utc());
        clock.advance_minutes(self.rng.random_range(8 * 60..11 * 60));
        let (first_pain, last_pain) = case.pain_trend;
        let pain = last_pain
            + i16::try_from(i64::from(first_pain - last_pain) * age_days / case.day_count)?;

        if includes_weekday(&self.program.weekdays, date) && self.rng.random_bool(case.adherence) {
            for _ in 0..case.sessions_per_day {
                self.record_session(pain).await?;
                clock.advance_minutes(4 * 60);
            }
        }
        if case.revision_age_days == Some(age_days) {
            self.program =
                programs::raise_first_dose(self.clinic, self.patient, &self.program).await?;
        }
        if case.ending == Ending::HighPainInJournal && age_days == PAST_ALERT_AGE_DAYS {
            self.record_entry(7, Some("Lifted a heavy box and felt it all evening."))
                .await?;
            self.acknowledge_alerts().await?;
        } else if self.rng.random_bool(0.35) {
            let notes = self.choose_note(JOURNAL_NOTES, 0.6);
            self.record_entry(pain, notes).await?;
        }
        Ok(())
    }

    async fn seed_ending(&mut self) -> anyhow::Result<()> {
        let (clock, case) = (&self.clinic.clock, self.patient.case);
        clock.set(clock.present - TimeDelta::minutes(25));
        match case.ending {
            Ending::DoneToday => self.record_session(case.pain_trend.1).await,
            Ending::HighPainInSession => self.record_painful_session().await,
            Ending::HighPainInJournal => {
                self.record_entry(7, Some("Sore after a long drive. Hard to sit."))
                    .await
            }
            _ => Ok(()),
        }
    }

    async fn record_session(&mut self, pain: i16) -> anyhow::Result<()> {
        let session_id = Uuid::new_v4();
        self.save_session(session_id, SessionStatus::InProgress)
            .await?;
        for index in 0..self.program.prescriptions.len() {
            let mut log = self.build_log(session_id, index, pain);
            if self.rng.random_bool(0.04) {
                log.completed = false;
                log.skip_reason = Some(SkipReason::NoTime);
                (log.pain, log.rpe) = (None, None);
            } else {
                log.note = self.choose_note(SESSION_NOTES, 0.08).map(str::to_owned);
            }
            self.save_log(log).await?;
        }
        self.save_session(session_id, SessionStatus::Completed)
            .await
    }

    /// Ends at the third exercise, with pain 8.
    async fn record_painful_session(&mut self) -> anyhow::Result<()> {
        let session_id = Uuid::new_v4();
        self.save_session(session_id, SessionStatus::InProgress)
            .await?;
        for (index, pain) in [4, 5, 8].into_iter().enumerate() {
            let mut log = self.build_log(session_id, index, pain);
            if pain == 8 {
                log.pain = Some(pain);
                log.note = Some("Sharp on the way down. I stopped there.".to_owned());
            }
            self.save_log(log).await?;
        }
        self.save_session(session_id, SessionStatus::Partial).await
    }

    fn build_log(&mut self, session_id: Uuid, index: usize, pain: i16) -> SaveLogRequest {
        self.clinic.clock.advance_minutes(MINUTES_PER_EXERCISE);
        SaveLogRequest {
            session_id,
            prescription_id: self.program.prescriptions[index].id,
            revision: 1,
            completed: true,
            rpe: Some((pain + self.rng.random_range(1..=3)).min(9)),
            pain: Some((pain + self.rng.random_range(-2..=1)).clamp(0, 6)),
            note: None,
            skip_reason: None,
            logged_at: self.clinic.clock.now(),
        }
    }

    async fn save_log(&self, log: SaveLogRequest) -> anyhow::Result<()> {
        logs::save_log(&self.clinic.state, &self.token, Uuid::new_v4(), log).await?;
        Ok(())
    }

    async fn save_session(&self, id: Uuid, status: SessionStatus) -> anyhow::Result<()> {
        let now = self.clinic.clock.now();
        let request = SaveSessionRequest {
            program_id: self.program.id,
            status,
            scheduled_date: now.date_naive(),
            started_at: now,
            ended_at: None,
        };
        sessions::save_session(&self.clinic.state, self.patient.id, id, request).await?;
        Ok(())
    }

    async fn record_entry(&mut self, pain: i16, notes: Option<&str>) -> anyhow::Result<()> {
        let now = self.clinic.clock.now();
        let request = SaveJournalEntryRequest {
            revision: 1,
            pain,
            fatigue: pain + self.rng.random_range(0..=2),
            mood: 10 - pain - self.rng.random_range(0..=2),
            notes: notes.map(str::to_owned),
            created_at: now,
            updated_at: now,
        };
        journal::save_entry(&self.clinic.state, self.patient.id, Uuid::new_v4(), request).await?;
        Ok(())
    }

    async fn acknowledge_alerts(&self) -> anyhow::Result<()> {
        let Clinic {
            state,
            clock,
            clinician_id,
        } = self.clinic;
        clock.advance_minutes(40);
        for alert in alert_lists::list_open_alerts(&state.db, *clinician_id).await? {
            if alert.patient_id == self.patient.id {
                alerts::acknowledge_alert(state, *clinician_id, alert.id, alert.revision).await?;
            }
        }
        Ok(())
    }

    fn choose_note(&mut self, notes: &[&'static str], probability: f64) -> Option<&'static str> {
        let note = notes.choose(&mut self.rng).copied();
        note.filter(|_| self.rng.random_bool(probability))
    }
}
