import { ProgramBuilderScreen } from "../../screens/clinician/builder/ProgramBuilderScreen";
import { ExerciseEditorScreen } from "../../screens/clinician/exerciseEditor/ExerciseEditorScreen";
import { LibraryScreen } from "../../screens/clinician/library/LibraryScreen";
import { AddToProgramScreen } from "../../screens/exercise/AddToProgramScreen";
import { ExerciseDetailScreen } from "../../screens/exercise/ExerciseDetailScreen";
import { removeProgramDrafts } from "../../services/programDraftStore";
import { defineScreen, type Area } from "../area";

export const libraryArea: Area = {
  tabScreens: { Library: LibraryScreen },
  stackScreens: [
    defineScreen({ name: "ExerciseDetail", component: ExerciseDetailScreen }),
    defineScreen({ name: "AddToProgram", component: AddToProgramScreen, role: "clinician" }),
    defineScreen({ name: "ExerciseEditor", component: ExerciseEditorScreen, role: "clinician" }),
    defineScreen({ name: "ProgramBuilder", component: ProgramBuilderScreen, role: "clinician" }),
  ],

  async cleanUp({ userId, reason }) {
    // Drafts hold notes about patients. They outlast only a sign-out that the user did not choose.
    if (reason !== "expired") {
      await removeProgramDrafts(userId);
    }
  },
};
