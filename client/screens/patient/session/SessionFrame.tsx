import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { Radius, Size, Spacing } from "../../../constants/theme";
import { createThemedStyles } from "../../../hooks/createThemedStyles";
import { useSession } from "../../../hooks/useSessionStore";
import { useVoiceSetting } from "./useVoiceSetting";

export interface StageProps {
  /** Asks the patient whether to end the session. */
  onExit: () => void;
  /** Closes the screen, once the session has ended. */
  onEnded: () => void;
}

interface SessionFrameProps extends Pick<StageProps, "onExit"> {
  footer: ReactNode;
  children: ReactNode;
}

/** The header and the progress segments that every stage of the session shares. */
export function SessionFrame({ onExit, footer, children }: SessionFrameProps): ReactElement {
  const { t } = useTranslation("session");
  const styles = useStyles();
  const { isVoiceOn = true, toggleVoice } = useVoiceSetting();
  const entries = useSession(({ state }) => state.entries);
  const currentIndex = useSession(({ state }) =>
    state.stage.name === "summary" ? null : state.exerciseIndex,
  );

  return (
    <Screen
      title={
        currentIndex === null
          ? t("header.summary")
          : t("header.exercise", { number: currentIndex + 1, count: entries.length })
      }
      leading={
        <IconButton
          icon="x"
          size={Size.sessionTouchTarget}
          accessibilityLabel={t("header.exit")}
          onPress={onExit}
        />
      }
      trailing={
        <IconButton
          icon={isVoiceOn ? "volume-2" : "volume-x"}
          size={Size.sessionTouchTarget}
          accessibilityLabel={t(isVoiceOn ? "header.mute" : "header.unmute")}
          onPress={toggleVoice}
        />
      }
      footer={footer}
    >
      <View aria-hidden style={styles.segments}>
        {entries.map(({ logId, outcome }, index) => (
          <View
            key={logId}
            style={[
              styles.segment,
              outcome && (outcome.completed ? styles.completed : styles.skipped),
              index === currentIndex && styles.current,
            ]}
          />
        ))}
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segments: { flexDirection: "row", gap: Spacing.xs },
  segment: { flex: 1, height: 5, borderRadius: Radius.pill, backgroundColor: colors.controlFill },
  completed: { backgroundColor: colors.primary },
  skipped: { backgroundColor: colors.controlBorder },
  current: { backgroundColor: colors.accent },
}));
