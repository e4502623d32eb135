import { usePreventRemove } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useState, type ReactElement } from "react";

import { useSession, useSessionSnapshot, useSessionStore } from "../../../hooks/useSessionStore";
import type { StackScreenProps } from "../../../navigation/routes";
import { ExitSheet } from "./ExitSheet";
import { IntroStage } from "./IntroStage";
import { PainNoticeStage } from "./PainNoticeStage";
import { RatingStage } from "./RatingStage";
import { RunStage } from "./RunStage";
import { SessionCues } from "./SessionCues";
import { SummaryStage } from "./SummaryStage";
import { useSessionClock } from "./useSessionClock";

type Props = StackScreenProps<"GuidedSession">;

const STAGE_COMPONENTS = {
  intro: IntroStage,
  run: RunStage,
  rating: RatingStage,
  painNotice: PainNoticeStage,
  summary: SummaryStage,
};

export function GuidedSessionScreen({ navigation }: Props): ReactElement | null {
  const hasSession = useSessionSnapshot(({ session }) => session !== null);
  return hasSession ? <GuidedSession navigation={navigation} /> : null;
}

function GuidedSession({ navigation }: Pick<Props, "navigation">): ReactElement {
  const store = useSessionStore();
  const stageName = useSession(({ state }) => state.stage.name);
  const exerciseIndex = useSession(({ state }) => state.exerciseIndex);
  const isOpen = useSession(({ state }) => state.status === "in_progress");
  const [isExitVisible, setIsExitVisible] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const Stage = STAGE_COMPONENTS[stageName];

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useSessionClock();

  function requestExit(): void {
    store.dispatch({ type: "pause" });
    if (isOpen) setIsExitVisible(true);
    else setIsLeaving(true);
  }

  usePreventRemove(isOpen, requestExit);

  // Leaving waits for a render, after which usePreventRemove no longer blocks it.
  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);

  return (
    <>
      <Stage key={exerciseIndex} onExit={requestExit} onEnded={() => setIsLeaving(true)} />
      <ExitSheet
        visible={isExitVisible}
        onClose={() => setIsExitVisible(false)}
        onEnded={() => setIsLeaving(true)}
      />
      {isOpen && <SessionCues />}
    </>
  );
}
