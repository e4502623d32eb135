import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { Program, Progress } from "../../../api/generated";
import { useProgramQuery } from "../../../api/programs";
import { ProgramOverview } from "../../../components/program/ProgramOverview";
import { WeekCard } from "../../../components/progress/WeekCard";
import { ReminderPrompts } from "../../../components/reminders/ReminderPrompts";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { usePrefetchProgramMedia } from "../../../hooks/usePrefetchProgramMedia";
import { useQueuedWrites } from "../../../hooks/useQueue";
import { useToday } from "../../../hooks/useToday";
import { diffPrescriptions } from "../../../lib/programDiff";
import { mergeSessionSummaries } from "../../../lib/sessionMerge";
import { TodayCard } from "./TodayCard";

interface TodayProgramProps {
  program: Program;
  /** Undefined when it could not be loaded. */
  progress: Progress | undefined;
  hasOpenSession: boolean;
}

export function TodayProgram({
  program,
  progress,
  hasOpenSession,
}: TodayProgramProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday(useCurrentUser().timeZone);
  const writes = useQueuedWrites();
  usePrefetchProgramMedia(program);

  const lastProgramId = progress?.sessions.findLast(
    ({ status }) => status !== "in_progress",
  )?.programId;
  const lastProgram = useProgramQuery(
    lastProgramId === program.id ? undefined : lastProgramId,
  ).data;
  const diff =
    lastProgram?.seriesId === program.seriesId
      ? diffPrescriptions(lastProgram.prescriptions, program.prescriptions)
      : undefined;

  return (
    <>
      {!hasOpenSession && (
        <TodayCard
          program={program}
          facts={progress ?? { schedules: [program], sessions: mergeSessionSummaries([], writes) }}
          today={today}
        />
      )}
      {progress && <WeekCard facts={progress} today={today} />}
      <ReminderPrompts />
      <ProgramOverview
        program={program}
        diff={diff}
        onPressPrescription={({ id }) =>
          navigation.navigate("ExerciseDetail", { programId: program.id, prescriptionId: id })
        }
      />
    </>
  );
}
