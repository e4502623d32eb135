import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { SaveError } from "../../../components/SaveError";
import { HighPainNotice } from "../../../components/sync/HighPainNotice";
import { useSession, useSessionStore } from "../../../hooks/useSessionStore";
import { SessionFrame, type StageProps } from "./SessionFrame";

export function PainNoticeStage({ onExit, onEnded }: StageProps): ReactElement {
  const { t } = useTranslation(["session", "common"]);
  const store = useSessionStore();
  const entry = useSession(({ state }) => state.entries[state.exerciseIndex]);
  const pain = entry?.outcome?.pain;
  const isOpen = useSession(({ state }) => state.status === "in_progress");
  const end = useMutation({ mutationFn: () => store.endSession(), onSuccess: onEnded });

  const footer = isOpen ? (
    <>
      <SaveError visible={end.isError} />
      <Button label={t("painNotice.end")} size="large" onPress={end.mutate} />
      <Button
        label={t("painNotice.continue")}
        variant="outline"
        size="large"
        onPress={() => store.dispatch({ type: "continue" })}
      />
    </>
  ) : (
    <Button label={t("common:actions.done")} size="large" onPress={onEnded} />
  );

  return (
    <SessionFrame onExit={onExit} footer={footer}>
      {entry && typeof pain === "number" && <HighPainNotice recordId={entry.logId} pain={pain} />}
    </SessionFrame>
  );
}
