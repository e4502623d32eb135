import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import type { Message } from "../../../api/generated";
import { Banner } from "../../../components/Banner";
import { Icon } from "../../../components/Icon";
import { PressableScale } from "../../../components/PressableScale";
import { Text } from "../../../components/Text";
import { TextInput } from "../../../components/TextInput";
import { Radius, Spacing } from "../../../constants/theme";
import { createThemedStyles } from "../../../hooks/createThemedStyles";
import { useTheme } from "../../../hooks/useTheme";
import { useComposer } from "./useComposer";

const CONTROL_SIZE = 48;
const LINE_HEIGHT = 22;
const MAX_LINE_COUNT = 5;

interface ComposerProps {
  conversationId: string;
  messages: Message[];
  onSend: () => void;
}

export function Composer({ conversationId, messages, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation("messages");
  const { colors } = useTheme();
  const styles = useStyles();
  const composer = useComposer(conversationId, messages);

  return (
    <View style={styles.composer}>
      {composer.error ? <Banner tone="danger" message={composer.error} /> : null}
      <View style={styles.row}>
        <TextInput
          multiline
          accessibilityLabel={t("composer.label")}
          placeholder={t("composer.placeholder")}
          value={composer.text}
          onChangeText={composer.setText}
          style={styles.input}
        />
        {composer.isConnected ? (
          <PressableScale
            accessibilityLabel={t("composer.send")}
            aria-busy={composer.isSending}
            disabled={!composer.canSend}
            style={[styles.control, styles.send]}
            onPress={() => {
              composer.send();
              onSend();
            }}
          >
            {composer.isSending ? (
              <ActivityIndicator aria-hidden color={colors.onAccent} />
            ) : (
              <Icon name="arrow-up" size={24} color="onAccent" />
            )}
          </PressableScale>
        ) : (
          <View
            accessible
            role="button"
            aria-disabled
            accessibilityLabel={t("composer.noConnection")}
            style={[styles.control, styles.noConnection]}
          >
            <Text variant="captionStrong" color="warning" maxFontSizeMultiplier={1.4}>
              {t("composer.noConnection")}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: { gap: Spacing.sm },
  row: { flexDirection: "row", alignItems: "flex-end", gap: Spacing.sm },
  input: {
    minHeight: CONTROL_SIZE,
    maxHeight: CONTROL_SIZE + (MAX_LINE_COUNT - 1) * LINE_HEIGHT,
    paddingHorizontal: Spacing.lg,
    paddingTop: Spacing.md,
    paddingBottom: Spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: CONTROL_SIZE / 2,
    backgroundColor: colors.surfaceMiddle,
    lineHeight: LINE_HEIGHT,
  },
  control: {
    minWidth: CONTROL_SIZE,
    minHeight: CONTROL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: Radius.pill,
  },
  send: { backgroundColor: colors.accent },
  noConnection: { paddingHorizontal: Spacing.md, backgroundColor: colors.warningSurface },
}));
