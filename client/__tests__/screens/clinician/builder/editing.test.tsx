import { fireEvent, screen, userEvent, within } from "@testing-library/react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { addCalendarDays } from "../../../../lib/dates";
import { getDateInZone } from "../../../../lib/timeZones";
import { setFontScale } from "../../../support/fontScale";
import { pressControl } from "../../../support/formActions";
import {
  ACTIVE_PROGRAM,
  addExercises,
  listRowNames,
  renderBuilder,
  SAVE_LABEL,
  saveProgram,
} from "./renderBuilder";

const getSaveButton = () => screen.getByRole("button", { name: SAVE_LABEL });

async function setStartDate(dayOffset: number) {
  await pressControl("Starts today");
  const date = addCalendarDays(getDateInZone(Date.now(), "UTC"), dayOffset);
  await fireEvent.changeText(screen.getByLabelText("Start date"), date);
}

describe("a new program", () => {
  it("enables Save only with a name, a day and an exercise, and says what is missing", async () => {
    await renderBuilder("new");
    expect(screen.getByText("To save, add a name, a day and an exercise.")).toBeOnTheScreen();

    await userEvent.paste(screen.getByLabelText("Name"), "Knee");
    await addExercises("Heel Slide");
    expect(screen.getByText("To save, add a day.")).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();

    await pressControl("Monday", "checkbox");
    expect(getSaveButton()).toBeEnabled();
  });

  it.each([
    [1, true, true],
    [2, false, true],
    [2, true, false],
  ])(
    "at font scale %d with the keyboard open %s, shows the Save hint: %s",
    async (fontScale, isVisible, expected) => {
      setFontScale(fontScale);
      await useKeyboardState.withImplementation(
        (select) => select({ isVisible }),
        async () => {
          await renderBuilder("new");
          expect(screen.queryByText(/^To save/) !== null).toBe(expected);
        },
      );
    },
  );

  it("scales the name to 200%", async () => {
    await renderBuilder("new");
    expect(screen.getByLabelText("Name")).toHaveProp("maxFontSizeMultiplier", 2);
  });

  it("does not accept spaces as a name", async () => {
    await renderBuilder("new");

    await userEvent.paste(screen.getByLabelText("Name"), "   ");

    expect(screen.getByText(/To save, add a name/)).toBeOnTheScreen();
  });

  it("replaces a pasted line break in the name with a space", async () => {
    await renderBuilder("new");
    await userEvent.paste(screen.getByLabelText("Name"), "Knee,\nweek 1");

    expect(screen.getByLabelText("Name").props.value).toBe("Knee, week 1");
  });

  it("assigns the picked exercises in the order of selection, at their default doses", async () => {
    await renderBuilder("new", ACTIVE_PROGRAM);
    await userEvent.paste(screen.getByLabelText("Name"), " Knee ");
    await pressControl("Every day", "checkbox");
    await addExercises("Heel Slide", "Glute Bridge");

    expect(await saveProgram()).toMatchObject({
      url: "/patients/patient-1/programs",
      body: {
        replacedProgramId: ACTIVE_PROGRAM.id,
        program: {
          name: "Knee",
          weekdays: [1, 2, 3, 4, 5, 6, 0],
          prescriptions: [
            { dose: { exerciseId: "heel-slide", sets: 3, reps: 10, holdSeconds: 0 } },
            { dose: { exerciseId: "glute-bridge", sets: 2, reps: 12, holdSeconds: 5 } },
          ],
        },
      },
    });
  });

  it("says that a future start ends the current program now", async () => {
    await renderBuilder("new", ACTIVE_PROGRAM);

    await setStartDate(10);

    expect(screen.getByText(/“Knee, weeks 3–6” ends as soon as you save/)).toBeOnTheScreen();
  });

  it("refuses a start date more than a year away", async () => {
    await renderBuilder("new");

    await setStartDate(400);

    expect(screen.getByText("Choose a start date within a year of today")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Starts today" })).toBeOnTheScreen();
  });
});

describe("an existing program", () => {
  beforeEach(() => renderBuilder("edit", ACTIVE_PROGRAM));

  it("saves every field of a prescription as the next version, under the same key", async () => {
    await pressControl(/^Heel Slide, 3 × 10/);
    await pressControl("Increase Reps");
    await pressControl("Increase Hold seconds");
    await pressControl("Left", "checkbox");
    await pressControl("More options for Heel Slide");
    await userEvent.paste(screen.getByLabelText("Resistance"), "Red band");
    await pressControl("Increase Rest between sets (s)");
    await fireEvent(screen.getByLabelText("Progression suggestions"), "valueChange", false);
    await pressControl("Done");

    const { url, body } = await saveProgram();

    expect({ url, baseVersion: body.baseVersion }).toEqual({
      url: "/programs/program-1/versions",
      baseVersion: 1,
    });
    expect(body.program.prescriptions[0]).toEqual({
      prescriptionKey: "key-heel-slide",
      note: "Go gently",
      progressionEnabled: false,
      dose: {
        exerciseId: "heel-slide",
        sets: 3,
        reps: 11,
        holdSeconds: 5,
        bodySide: "left",
        resistance: "Red band",
        restSeconds: 45,
      },
    });
  });

  it("saves sessions per day and precautions", async () => {
    await pressControl("Once a day");
    await pressControl("3 times a day", "radio");
    await pressControl(/^Precautions/);
    await userEvent.paste(screen.getByLabelText(/should avoid/), "No stairs");
    await pressControl("Done");

    expect((await saveProgram()).body.program).toMatchObject({
      sessionsPerDay: 3,
      precautions: "No stairs",
    });
  });

  it("cannot be saved unchanged", () => {
    expect(screen.getByText("No changes to save yet.")).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  it("counts as unchanged once an edit is reversed", async () => {
    await pressControl("Monday", "checkbox");
    expect(getSaveButton()).toBeEnabled();

    await pressControl("Monday", "checkbox");
    expect(getSaveButton()).toBeDisabled();
  });

  it("fixes a start date that has passed", () => {
    expect(screen.getByText("Started 6 Jan 2020")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Start/ })).toBeNull();
  });

  it("offers a chosen side for the exercises that have none", async () => {
    await pressControl(/^Heel Slide, 3 × 10/);
    await pressControl("Left", "checkbox");

    await pressControl("Use left");

    expect(screen.getAllByRole("button", { name: /· left/ })).toHaveLength(3);
  });

  it("restores a removed exercise to its index on Undo", async () => {
    await pressControl(/^Glute Bridge, 3 × 10/);
    await pressControl("Remove Glute Bridge");
    expect(listRowNames()).toEqual(["Heel Slide", "Bird Dog"]);

    await pressControl("Undo");

    expect(listRowNames()).toEqual(["Heel Slide", "Glute Bridge", "Bird Dog"]);
  });

  it("reorders through a screen reader's actions", async () => {
    await fireEvent(screen.getByRole("button", { name: /^Bird Dog, 3/ }), "accessibilityAction", {
      nativeEvent: { actionName: "moveUp" },
    });

    expect(listRowNames()).toEqual(["Heel Slide", "Bird Dog", "Glute Bridge"]);
  });

  it("reorders with buttons", async () => {
    await pressControl("Reorder Heel Slide");
    await pressControl("Move down");
    await pressControl("Move down");
    await pressControl("Done");

    expect(listRowNames()).toEqual(["Glute Bridge", "Bird Dog", "Heel Slide"]);
  });

  it("previews the program as the patient sees it", async () => {
    await pressControl(/^Preview as Helen/);

    expect(screen.getByText("What Helen sees")).toBeOnTheScreen();
    const preview = within(screen.getByLabelText("Preview"));
    expect(preview.getByText("No kneeling")).toBeOnTheScreen();
    expect(preview.getByRole("button", { name: /Heel Slide .*Go gently/ })).toBeOnTheScreen();
  });
});

describe("an exercise chosen in the library", () => {
  it("is appended to a restored draft, with its row open", async () => {
    const { unmount } = await renderBuilder("new");
    await addExercises("Bird Dog");
    await unmount();

    await renderBuilder("new", null, "heel-slide");

    await screen.findByRole("button", { name: /^Heel Slide, 3/, expanded: true });
    expect(listRowNames()).toEqual(["Bird Dog", "Heel Slide"]);
  });

  it("is not added a second time", async () => {
    await renderBuilder("edit", ACTIVE_PROGRAM, "glute-bridge");

    await screen.findByRole("button", { name: /^Glute Bridge, 3/, expanded: true });
    expect(listRowNames()).toEqual(["Heel Slide", "Glute Bridge", "Bird Dog"]);
  });
});
