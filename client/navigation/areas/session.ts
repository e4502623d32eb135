import { GuidedSessionScreen } from "../../screens/patient/session/GuidedSessionScreen";
import { ProgramUpdates } from "../../screens/patient/today/ProgramUpdates";
import { TodayScreen } from "../../screens/patient/today/TodayScreen";
import { defineScreen, type Area } from "../area";

export const sessionArea: Area = {
  tabScreens: { Today: TodayScreen },
  stackScreens: [
    defineScreen({
      name: "GuidedSession",
      component: GuidedSessionScreen,
      role: "patient",
      // A swipe back would compete with the sliders.
      options: { animation: "slide_from_bottom", gestureEnabled: false },
    }),
  ],
  backgroundTasks: [{ component: ProgramUpdates, role: "patient" }],
};
