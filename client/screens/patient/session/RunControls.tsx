import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { ButtonRow } from "../../../components/ButtonRow";
import { useSession, useSessionStore } from "../../../hooks/useSessionStore";
import { getCurrentStep } from "../../../lib/session/activeSession";
import { EXTRA_REST_SECONDS } from "../../../lib/session/exerciseRun";
import { getRun } from "../../../lib/session/sessionState";

export function RunControls(): ReactElement {
  const { t } = useTranslation("session");
  const { dispatch } = useSessionStore();
  const isPaused = useSession(({ state }) => getRun(state)?.pausedAt !== null);
  const isResting = useSession((session) => {
    const phase = getCurrentStep(session)?.phase;
    return phase === "rest" || phase === "changeSide";
  });
  const actions =
    isResting && !isPaused
      ? ([
          {
            type: "addRest",
            label: t("run.addRest"),
            accessibilityLabel: t("run.addRestLabel", { seconds: EXTRA_REST_SECONDS }),
          },
          { type: "skipRest", label: t("run.skipRest") },
        ] as const)
      : ([
          { type: "skip", label: t("run.skip") },
          { type: "completeSet", label: t("run.setDone") },
        ] as const);

  return (
    <>
      <Button
        label={t(isPaused ? "run.resume" : "run.pause")}
        icon={isPaused ? "play" : "pause"}
        variant={isPaused ? "accent" : "primary"}
        size="large"
        onPress={() => dispatch({ type: isPaused ? "resume" : "pause" })}
      />
      <ButtonRow>
        {actions.map(({ type, ...labels }) => (
          <Button
            key={type}
            {...labels}
            variant="outline"
            size="large"
            onPress={() => dispatch({ type })}
          />
        ))}
      </ButtonRow>
    </>
  );
}
