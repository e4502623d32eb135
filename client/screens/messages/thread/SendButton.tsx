import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Icon } from "../../../components/Icon";
import { PressableScale } from "../../../components/PressableScale";
import { Text } from "../../../components/Text";
import { Radius, Spacing } from "../../../constants/theme";
import { createThemedStyles } from "../../../hooks/createThemedStyles";
import { useTheme } from "../../../hooks/useTheme";

export const SEND_BUTTON_SIZE = 48;

interface SendButtonProps {
  isConnected: boolean;
  isSending: boolean;
  canSend: boolean;
  onPress: () => void;
}

export function SendButton({
  isConnected,
  isSending,
  canSend,
  onPress,
}: SendButtonProps): ReactElement {
  const { t } = useTranslation("messages");
  const { colors } = useTheme();
  const styles = useStyles();

  if (!isConnected) {
    return (
      <View
        accessible
        role="button"
        aria-disabled
        accessibilityLabel={t("composer.noConnection")}
        style={[styles.control, styles.noConnection]}
      >
        <Text variant="captionStrong" color="warning" align="center" maxFontSizeMultiplier={1.4}>
          {t("composer.noConnection")}
        </Text>
      </View>
    );
  }
  return (
    <PressableScale
      accessibilityLabel={t("composer.send")}
      aria-busy={isSending}
      disabled={!canSend}
      style={[styles.control, styles.send]}
      onPress={onPress}
    >
      {isSending ? (
        <ActivityIndicator aria-hidden color={colors.onAccent} />
      ) : (
        <Icon name="arrow-up" size={24} color="onAccent" />
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: {
    minWidth: SEND_BUTTON_SIZE,
    minHeight: SEND_BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: Radius.pill,
  },
  send: { backgroundColor: colors.accent },
  noConnection: {
    maxWidth: 112,
    paddingHorizontal: Spacing.md,
    backgroundColor: colors.warningSurface,
  },
}));
