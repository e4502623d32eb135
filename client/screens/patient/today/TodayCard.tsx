import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Program } from "../../../api/generated";
import { Button, type ButtonProps } from "../../../components/Button";
import { Illustration } from "../../../components/Illustration";
import { ProgramHero } from "../../../components/program/ProgramHero";
import { ProgressBar } from "../../../components/ProgressBar";
import { SaveError } from "../../../components/SaveError";
import { SyncStateLabel } from "../../../components/sync/SyncStateLabel";
import { Text } from "../../../components/Text";
import { useSessionStore } from "../../../hooks/useSessionStore";
import {
  findNextScheduledDate,
  getDayProgress,
  type ScheduleFacts,
  type SessionFacts,
} from "../../../lib/adherence";
import { formatDate } from "../../../lib/dateFormat";
import { addCalendarDays, type CalendarDate } from "../../../lib/dates";
import { formatProgramDetails } from "../../../lib/programFormat";
import { getTodayStatus } from "../../../lib/todayStatus";

interface TodayCardProps {
  program: Program;
  facts: {
    schedules: readonly ScheduleFacts[];
    sessions: readonly (SessionFacts & { id: string })[];
  };
  today: CalendarDate;
}

export function TodayCard({ program, facts, today }: TodayCardProps): ReactElement {
  const { t } = useTranslation("today");
  const day = getDayProgress(facts, today, today);
  const status = getTodayStatus(program.startDate, day);
  const eyebrow = t("eyebrow.today", { date: formatDate(today) });
  const details = formatProgramDetails(program.prescriptions, program.clinicianName);
  const lastSession = facts.sessions.findLast(({ scheduledDate }) => scheduledDate === today);

  if (status === "startsLater") {
    const date = formatDate(program.startDate, today);
    return (
      <ProgramHero
        eyebrow={t("eyebrow.startsLater", { date })}
        title={program.name}
        subtitle={details}
      >
        <Text>{t("startsLater")}</Text>
      </ProgramHero>
    );
  }

  if (status === "scheduled" || status === "partlyDone") {
    const { doneSessions: done, prescribedSessions: total } = day;
    const doneLabel = t("partlyDone", { done, total });
    return (
      <ProgramHero eyebrow={eyebrow} title={program.name} subtitle={details}>
        {total > 1 && (
          <>
            <Text variant="bodyStrong">{doneLabel}</Text>
            <ProgressBar progress={done / total} accessibilityLabel={doneLabel} />
          </>
        )}
        {lastSession && done === 0 && <Text>{t("notCounted")}</Text>}
        <StartButton program={program} today={today} label={t("start")} variant="accent" />
      </ProgramHero>
    );
  }

  const tomorrow = addCalendarDays(today, 1);
  const nextDate = findNextScheduledDate(facts.schedules, tomorrow);
  const subtitle = [
    program.name,
    status === "extra" && t("rest.extra"),
    nextDate &&
      t(nextDate === tomorrow ? "nextTomorrow" : "next", { date: formatDate(nextDate, today) }),
  ];
  return (
    <ProgramHero
      variant="plain"
      eyebrow={eyebrow}
      title={t(status === "done" ? "done.title" : "rest.title")}
      subtitle={subtitle.filter(Boolean).join("\n")}
      trailing={<Illustration name={status === "done" ? "done" : "rest"} width={96} />}
    >
      {lastSession && <SyncStateLabel recordId={lastSession.id} />}
      <StartButton
        program={program}
        today={today}
        label={t(status === "rest" ? "startAnyway" : "startAgain")}
        variant="outline"
      />
    </ProgramHero>
  );
}

type StartButtonProps = Omit<TodayCardProps, "facts"> & Pick<ButtonProps, "label" | "variant">;

function StartButton({ program, today, ...buttonProps }: StartButtonProps): ReactElement {
  const navigation = useNavigation();
  const store = useSessionStore();
  const begin = useMutation({
    mutationFn: () => store.beginSession(program, today),
    onSuccess: () => navigation.navigate("GuidedSession"),
  });
  return (
    <>
      <SaveError visible={begin.isError} />
      <Button {...buttonProps} icon="play" onPress={begin.mutate} />
    </>
  );
}
