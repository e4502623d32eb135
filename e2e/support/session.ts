import { expect, type Page } from "@playwright/test";

import { pressButton, waitForHeading } from "./app";

interface Scores {
  effort?: number;
  pain?: number;
  note?: string;
}

/** Sets an unset score with the step buttons. */
export async function setScore(page: Page, noun: string, score: number) {
  if (score === 0) await pressButton(page, `Decrease ${noun}`);
  for (let count = 0; count < score; count += 1) await pressButton(page, `Increase ${noun}`);
}

/** Starts the current exercise and lets it run by itself to the rating step. */
export async function runExercise(page: Page) {
  await pressButton(page, "Start exercise");
  await expect(page.getByRole("timer")).toBeVisible();
  await expect(async () => {
    await page.clock.fastForward("01:00");
    await expect(page.getByRole("heading", { name: "How was that?" })).toBeVisible({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });
}

/** Runs the current exercise, rates it and saves its log. */
export async function completeExercise(page: Page, { effort, pain, note }: Scores = {}) {
  await runExercise(page);
  if (effort !== undefined) await setScore(page, "effort", effort);
  if (pain !== undefined) await setScore(page, "pain", pain);
  if (note !== undefined) await page.getByRole("textbox", { name: "Note" }).fill(note);
  await pressButton(page, "Save and continue");
}

/** Goes from Today through one exercise for each item of `ratings`, and back to Today. */
export async function completeSession(page: Page, ratings: Scores[]) {
  await pressButton(page, "Start session");
  for (const scores of ratings) await completeExercise(page, scores);
  await pressButton(page, "Finish");
  await waitForHeading(page, "Your exercises");
}
