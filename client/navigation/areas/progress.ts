import { ReminderSync } from "../../components/reminders/ReminderSync";
import { JournalScreen } from "../../screens/patient/journal/JournalScreen";
import { JournalEntryScreen } from "../../screens/patient/journalEntry/JournalEntryScreen";
import { HistoryPrefetch } from "../../screens/patient/progress/HistoryPrefetch";
import { ProgressScreen } from "../../screens/patient/progress/ProgressScreen";
import { SessionDetailScreen } from "../../screens/sessionDetail/SessionDetailScreen";
import { replaceReminders } from "../../services/reminderScheduler";
import { type Area, defineScreen } from "../area";

export const progressArea: Area = {
  tabScreens: { Progress: ProgressScreen, Journal: JournalScreen },
  stackScreens: [
    defineScreen({ name: "SessionDetail", component: SessionDetailScreen }),
    defineScreen({
      name: "JournalEntry",
      component: JournalEntryScreen,
      role: "patient",
      // A slider drag from the left edge would otherwise start the swipe back.
      options: { gestureEnabled: false },
    }),
  ],
  backgroundTasks: [
    { component: ReminderSync, role: "patient" },
    { component: HistoryPrefetch, role: "patient" },
  ],
  async cleanUp({ services }) {
    // Runs after any update that was still scheduling reminders at sign-out.
    await replaceReminders(services.notifications, () => []);
  },
};
