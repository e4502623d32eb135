//! Inverse kinematics by weighted, damped least squares.

use super::joint::mobility::ORIENTATION;
use super::joint::{Joint, JointValues};
use super::skeleton::{BonePoint, Pose};

const ITERATION_LIMIT: usize = 120;
const RESTART_LIMIT: usize = 2;
const RESTART_THRESHOLD: f32 = 3.0;
const TOLERANCE: f32 = 0.03;
/// Damping starts high, so that only the most mobile joints move at first.
const INITIAL_DAMPING: f64 = 0.3;
const DAMPING_DECAY: f64 = 0.8;
const MINIMUM_DAMPING: f64 = 1e-7;
const MAXIMUM_STEP: f32 = 10.0;

/// Keeps one coordinate of a point, absolute or relative to `reference`, inside an interval.
#[derive(Debug, Clone, Copy)]
pub struct Constraint {
    pub point: BonePoint,
    pub reference: Option<BonePoint>,
    pub axis: usize,
    pub minimum: f32,
    pub maximum: f32,
}

impl Constraint {
    pub fn within(point: BonePoint, axis: usize, minimum: f32, maximum: f32) -> Self {
        Self {
            point,
            reference: None,
            axis,
            minimum,
            maximum,
        }
    }

    pub fn exactly(point: BonePoint, axis: usize, value: f32) -> Self {
        Self::within(point, axis, value, value)
    }

    /// The signed distance that the point must move along the axis.
    pub fn compute_error(&self, pose: &Pose) -> f32 {
        let origin = self
            .reference
            .map_or(0.0, |point| pose.locate_point(point)[self.axis]);
        let value = pose.locate_point(self.point)[self.axis] - origin;
        value.clamp(self.minimum, self.maximum) - value
    }
}

struct Row {
    gradient: JointValues,
    error: f32,
}

/// Returns the pose near `initial` that best meets `constraints` with every joint in range.
pub fn solve_pose(
    initial: JointValues,
    mobility: &JointValues,
    constraints: &[Constraint],
) -> Pose {
    let mut pose = iterate_steps(initial, mobility, constraints);
    // A distant start can drag the stiff joints along. A restart keeps only the mobile joints' progress.
    for _ in 0..RESTART_LIMIT {
        let mut restart = pose.values;
        for joint in Joint::list_all().filter(|&joint| mobility[joint] <= ORIENTATION) {
            restart[joint] = initial[joint];
        }
        if Joint::list_all()
            .all(|joint| (restart[joint] - pose.values[joint]).abs() < RESTART_THRESHOLD)
        {
            break;
        }
        pose = iterate_steps(restart, mobility, constraints);
    }
    pose
}

fn iterate_steps(initial: JointValues, mobility: &JointValues, constraints: &[Constraint]) -> Pose {
    let mut values = initial;
    values.clamp_to_ranges();
    let mut pose = Pose::new(values);
    let mut damping = INITIAL_DAMPING;
    let mut step_limit = MAXIMUM_STEP;
    let mut previous_error = f32::INFINITY;

    for _ in 0..ITERATION_LIMIT {
        let rows = linearize_constraints(&pose, constraints);
        if rows.iter().all(|row| row.error.abs() < TOLERANCE) {
            break;
        }
        let error: f32 = rows.iter().map(|row| row.error.powi(2)).sum();
        let factor = if error > previous_error { 0.5 } else { 1.25 };
        step_limit = (step_limit * factor).min(MAXIMUM_STEP);
        previous_error = error;

        let step = compute_step_within_ranges(&rows, &values, *mobility, damping);
        let largest = step
            .0
            .iter()
            .fold(f32::EPSILON, |largest, value| value.abs().max(largest));
        let scale = (step_limit / largest).min(1.0);
        for (value, change) in values.0.iter_mut().zip(step.0) {
            *value += change * scale;
        }
        values.clamp_to_ranges();
        pose = Pose::new(values);
        damping = (damping * DAMPING_DECAY).max(MINIMUM_DAMPING);
    }
    pose
}

/// One row for each equality and each violated inequality.
fn linearize_constraints(pose: &Pose, constraints: &[Constraint]) -> Vec<Row> {
    constraints
        .iter()
        .filter_map(|constraint| {
            let error = constraint.compute_error(pose);
            (error != 0.0 || constraint.minimum == constraint.maximum).then(|| Row {
                gradient: pose.compute_gradient(
                    constraint.point,
                    constraint.reference,
                    constraint.axis,
                ),
                error,
            })
        })
        .collect()
}

/// Computes a step, locking each joint that it would push past the end of its range.
fn compute_step_within_ranges(
    rows: &[Row],
    values: &JointValues,
    mut mobility: JointValues,
    damping: f64,
) -> JointValues {
    loop {
        let step = compute_step(rows, &mobility, damping);
        let mut is_final = true;
        for joint in Joint::list_all() {
            let range = joint.item.get_range();
            let is_blocked = (step[joint] < 0.0 && values[joint] <= *range.start())
                || (step[joint] > 0.0 && values[joint] >= *range.end());
            if is_blocked {
                mobility[joint] = 0.0;
                is_final = false;
            }
        }
        if is_final {
            return step;
        }
    }
}

/// Computes `W Jᵀ (J W Jᵀ + damping I)⁻¹ e`, where W is the diagonal matrix of `mobility`.
fn compute_step(rows: &[Row], mobility: &JointValues, damping: f64) -> JointValues {
    let weighted_rows: Vec<Vec<(usize, f64)>> = rows
        .iter()
        .map(|row| {
            let entries = row.gradient.0.iter().zip(mobility.0).enumerate();
            entries
                .map(|(column, (&slope, weight))| (column, f64::from(slope) * f64::from(weight)))
                .filter(|&(_, value)| value != 0.0)
                .collect()
        })
        .collect();
    let augmented_matrix =
        weighted_rows
            .iter()
            .zip(rows)
            .enumerate()
            .map(|(index, (weighted, row))| {
                let multiply_row = |other: &Row| -> f64 {
                    weighted
                        .iter()
                        .map(|&(column, value)| value * f64::from(other.gradient.0[column]))
                        .sum()
                };
                let mut equation: Vec<f64> = rows.iter().map(multiply_row).collect();
                equation[index] += damping;
                equation.push(f64::from(row.error));
                equation
            });

    let multipliers = solve_linear_system(augmented_matrix.collect());
    let mut step = JointValues::ZERO.0.map(f64::from);
    for (weighted, multiplier) in weighted_rows.iter().zip(multipliers) {
        for &(column, value) in weighted {
            step[column] += value * multiplier;
        }
    }
    JointValues(step.map(|value| value as f32))
}

/// Gaussian elimination. The matrix is positive definite, so it needs no pivoting.
fn solve_linear_system(mut equations: Vec<Vec<f64>>) -> Vec<f64> {
    let size = equations.len();
    for pivot in 0..size {
        let (upper, lower) = equations.split_at_mut(pivot + 1);
        for equation in lower {
            let factor = equation[pivot] / upper[pivot][pivot];
            for (value, source) in equation[pivot..].iter_mut().zip(&upper[pivot][pivot..]) {
                *value -= factor * source;
            }
        }
    }
    let mut solution = vec![0.0; size];
    for (index, equation) in equations.iter().enumerate().rev() {
        let known: f64 = (index + 1..size)
            .map(|column| equation[column] * solution[column])
            .sum();
        solution[index] = (equation[size] - known) / equation[index];
    }
    solution
}
