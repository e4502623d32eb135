//! Collects the problems of all frames.

use std::collections::BTreeMap;

pub struct Problem {
    /// What is wrong, in the same words for every frame.
    pub summary: String,
    /// The amount, the time and the remedy.
    pub detail: String,
}

/// The worst instance of each problem.
#[derive(Default)]
pub struct Report {
    /// The amount and the detail, by summary.
    problems: BTreeMap<String, (f32, String)>,
}

impl Report {
    /// Records a problem if `amount` exceeds `tolerance`.
    pub fn check_tolerance(
        &mut self,
        amount: f32,
        tolerance: f32,
        describe: impl FnOnce() -> Problem,
    ) {
        if amount > tolerance || amount.is_nan() {
            let Problem { summary, detail } = describe();
            let worst = self.problems.get(&summary);
            if worst.is_none_or(|(worst_amount, _)| amount > *worst_amount) {
                self.problems.insert(summary, (amount, detail));
            }
        }
    }

    pub fn into_messages(self) -> impl Iterator<Item = String> {
        let problems = self.problems.into_iter();
        problems.map(|(summary, (_, detail))| format!("{summary} {detail}"))
    }
}
