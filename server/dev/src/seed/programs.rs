//! The programs of the demo patients.

use anyhow::Context;
use chrono::{Datelike, NaiveDate};
use limbwise_server::catalog::get_catalog;
use limbwise_server::contract::programs::{
    AssignProgramRequest, ExerciseDose, PrescriptionInput, Program, ProgramInput,
    ReviseProgramRequest,
};
use limbwise_server::services::program_assignment;
use uuid::Uuid;

use super::cases::Case;
use super::{Clinic, Patient};

pub async fn assign_program(
    clinic: &Clinic,
    patient: &Patient,
    start_date: NaiveDate,
) -> anyhow::Result<Program> {
    let request = AssignProgramRequest {
        id: Uuid::new_v4(),
        replaced_program_id: None,
        program: build_input(clinic, patient.case, start_date)?,
    };
    Ok(
        program_assignment::assign_program(&clinic.state, clinic.clinician_id, patient.id, request)
            .await?,
    )
}

/// Creates the next version, with two more repetitions of the first exercise.
pub async fn raise_first_dose(
    clinic: &Clinic,
    patient: &Patient,
    base: &Program,
) -> anyhow::Result<Program> {
    let mut program = build_input(clinic, patient.case, base.start_date)?;
    for (input, prescription) in program.prescriptions.iter_mut().zip(&base.prescriptions) {
        input.prescription_key = Some(prescription.prescription_key);
    }
    program.prescriptions[0].dose.reps += 2;
    let request = ReviseProgramRequest {
        id: Uuid::new_v4(),
        base_version: base.version,
        program,
    };
    Ok(
        program_assignment::revise_program(&clinic.state, clinic.clinician_id, base.id, request)
            .await?,
    )
}

fn build_input(
    clinic: &Clinic,
    case: &Case,
    start_date: NaiveDate,
) -> anyhow::Result<ProgramInput> {
    let present_weekday = i16::try_from(clinic.clock.present.weekday().num_days_from_sunday())?;
    let prescriptions = case.exercise_slugs.iter().enumerate().map(|(index, slug)| {
        let mut exercises = get_catalog().exercises.iter();
        let exercise = exercises
            .find(|exercise| exercise.slug == *slug)
            .with_context(|| format!("the catalog has no exercise {slug}"))?;
        Ok(PrescriptionInput {
            prescription_key: None,
            dose: ExerciseDose {
                exercise_id: exercise.id,
                sets: exercise.default_dose.sets.into(),
                reps: exercise.default_dose.reps.into(),
                hold_seconds: exercise.default_dose.hold_seconds.into(),
                body_side: exercise.has_sides.then_some(case.body_side),
                resistance: slug.starts_with("band").then(|| "Red band".to_owned()),
                rest_seconds: None,
            },
            note: (index == 0).then(|| "Go only as far as is comfortable.".to_owned()),
            progression_enabled: Some(index == 1),
        })
    });
    Ok(ProgramInput {
        name: case.program_name.to_owned(),
        weekdays: case
            .weekday_offsets
            .iter()
            .map(|offset| (present_weekday + offset) % 7)
            .collect(),
        start_date,
        sessions_per_day: Some(case.sessions_per_day),
        precautions: case.precautions.map(str::to_owned),
        prescriptions: prescriptions.collect::<anyhow::Result<_>>()?,
    })
}
