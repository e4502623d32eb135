import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "../../../components/BottomSheet";
import { Button } from "../../../components/Button";
import { SaveError } from "../../../components/SaveError";
import { ScoreSlider } from "../../../components/ScoreSlider";
import { Text } from "../../../components/Text";
import { useSession, useSessionStore } from "../../../hooks/useSessionStore";
import { getExitOutcome, getSavedOutcome } from "../../../lib/session/sessionMachine";
import { isFullyLogged } from "../../../lib/session/sessionState";
import type { StageProps } from "./SessionFrame";

interface ExitSheetProps extends Pick<StageProps, "onEnded"> {
  visible: boolean;
  onClose: () => void;
}

export function ExitSheet({ visible, onClose, onEnded }: ExitSheetProps): ReactElement {
  const { t } = useTranslation("session");
  const store = useSessionStore();
  const [pain, setPain] = useState<number | null>(null);
  const shownPain = useSession(
    ({ state }) => (getExitOutcome(state, pain) ?? getSavedOutcome(state))?.pain ?? null,
  );
  const message = useSession(({ state }) => {
    if (isFullyLogged(state)) return "complete";
    return state.hasActivity ? "partial" : "empty";
  });
  // The current exercise already has its score, which this sheet must not overwrite.
  const isRated = useSession(
    ({ state: { stage } }) => stage.name === "painNotice" || stage.name === "summary",
  );
  const end = useMutation({ mutationFn: () => store.endSession(pain), onSuccess: onClose });

  // iOS cannot close the screen while its sheet is still presented.
  function handleHidden(): void {
    const state = store.getSnapshot().session?.state;
    const needsNotice = state?.stage.name === "painNotice";
    if (state?.status !== "in_progress" && !needsNotice) onEnded();
    setPain(null);
  }

  return (
    <BottomSheet
      visible={visible}
      title={t("exit.title")}
      onClose={onClose}
      onHidden={handleHidden}
      footer={
        <>
          <SaveError visible={end.isError} />
          <Button label={t("exit.confirm")} size="large" onPress={end.mutate} />
          <Button label={t("exit.cancel")} variant="tonal" size="large" onPress={onClose} />
        </>
      }
    >
      <Text color="textSubtle">
        {t(`exit.${message}`)} {!isRated && t("exit.pain")}
      </Text>
      {!isRated && <ScoreSlider kind="pain" value={shownPain} onChange={setPain} />}
    </BottomSheet>
  );
}
