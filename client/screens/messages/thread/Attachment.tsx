import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { getErrorMessage } from "../../../api/errorMessages";
import type { Message } from "../../../api/generated";
import { useOpenAttachmentMutation } from "../../../api/messages";
import { Icon } from "../../../components/Icon";
import { PressableScale } from "../../../components/PressableScale";
import { Text } from "../../../components/Text";
import { Radius, Size, Spacing } from "../../../constants/theme";
import { createThemedStyles } from "../../../hooks/createThemedStyles";
import { useTheme } from "../../../hooks/useTheme";
import { useToast } from "../../../hooks/useToast";
import { getAttachmentFileName } from "../../../lib/messages";

export function Attachment({
  message,
  apiPath,
}: {
  message: Message;
  apiPath: string;
}): ReactElement {
  const { t } = useTranslation(["messages", "common"]);
  const { colors } = useTheme();
  const styles = useStyles();
  const showToast = useToast();
  const opening = useOpenAttachmentMutation();

  function openAttachment(): void {
    opening.mutate(
      { apiPath, fileName: getAttachmentFileName(message) },
      {
        onError: (error) =>
          showToast({
            message: getErrorMessage(error, t("attachment.failed")),
            tone: "error",
            action: { label: t("common:actions.retry"), onPress: openAttachment },
          }),
      },
    );
  }

  return (
    <PressableScale
      accessibilityLabel={undefined}
      aria-busy={opening.isPending}
      disabled={opening.isPending}
      onPress={openAttachment}
      style={styles.attachment}
    >
      <View style={styles.tile}>
        {opening.isPending ? (
          <ActivityIndicator aria-hidden color={colors.onPrimary} />
        ) : (
          <Icon name="file-text" size={22} color="onPrimary" />
        )}
      </View>
      <View style={styles.body}>
        <Text variant="bodyStrong">{t("attachment.title")}</Text>
        <Text variant="secondary" numberOfLines={2}>
          {message.attachmentName}
        </Text>
        <Text variant="secondaryStrong" color="accent">
          {t("attachment.open")}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  attachment: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.md,
    paddingTop: Spacing.xs,
  },
  tile: {
    width: Size.touchTarget,
    height: Size.button,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: Radius.sm,
    backgroundColor: colors.primary,
  },
  body: { flexShrink: 1 },
}));
