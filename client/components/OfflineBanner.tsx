import { use, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MAX_BAR_FONT_SCALE, Radius, Spacing } from "../constants/theme";
import { AuthContext } from "../context/AuthContext";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { useIsOnline } from "../hooks/useIsOnline";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation("common");
  const styles = useStyles();
  // The error boundary's screen has no provider.
  const isSignedIn = use(AuthContext)?.state.status === "signedIn";
  if (useIsOnline()) return null;
  return (
    <View accessible role="status" style={styles.banner}>
      <Icon name="wifi-off" size={15} color="warning" />
      <Text variant="secondaryStrong" color="warning">
        {t("offline")}
      </Text>
      {isSignedIn && (
        <Text
          variant="caption"
          color="text"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.detail}
        >
          {t("offlineDetail")}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    marginHorizontal: Spacing.lg,
    marginBottom: Spacing.sm,
    paddingHorizontal: Spacing.sm,
    paddingVertical: 6,
    borderRadius: Radius.md,
    backgroundColor: colors.warningSurface,
  },
  detail: { flexShrink: 1 },
}));
