import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Message } from "../../../api/generated";
import { Banner } from "../../../components/Banner";
import { Text } from "../../../components/Text";
import { TextInput } from "../../../components/TextInput";
import { Size, Spacing } from "../../../constants/theme";
import { createThemedStyles } from "../../../hooks/createThemedStyles";
import { MAX_MESSAGE_LENGTH } from "../../../lib/messages";
import { SEND_BUTTON_SIZE, SendButton } from "./SendButton";
import { useComposer } from "./useComposer";

const LINE_HEIGHT = 22;
const MAX_LINE_COUNT = 5;
const MIN_LENGTH_WITH_COUNTER = 0.9 * MAX_MESSAGE_LENGTH;

interface ComposerProps {
  conversationId: string;
  messages: Message[];
  onSend: () => void;
}

export function Composer({ conversationId, messages, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const { text, setText, length, error, send, ...sendState } = useComposer(
    conversationId,
    messages,
  );
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.composer}>
      {error ? <Banner tone="danger" message={error} /> : null}
      {/* The count stays out of the banner, which is announced each time its text changes. */}
      {length >= MIN_LENGTH_WITH_COUNTER && (
        <Text variant="caption" align="right">
          {t("composer.length", { length, limit: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
      <View style={styles.row}>
        <View style={[styles.frame, isFocused && styles.focused]}>
          <TextInput
            multiline
            accessibilityLabel={t("composer.label")}
            placeholder={t("composer.placeholder")}
            value={text}
            onChangeText={setText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
        </View>
        <SendButton
          {...sendState}
          onPress={() => {
            send();
            onSend();
          }}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: { gap: Spacing.sm },
  row: { flexDirection: "row", alignItems: "flex-end", gap: Spacing.sm },
  frame: {
    flex: 1,
    flexDirection: "row",
    overflow: "hidden",
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: SEND_BUTTON_SIZE / 2,
    backgroundColor: colors.surfaceMiddle,
  },
  focused: { borderColor: colors.accent },
  input: {
    minHeight: Size.touchTarget,
    maxHeight: Size.touchTarget + (MAX_LINE_COUNT - 1) * LINE_HEIGHT,
    paddingHorizontal: Spacing.lg,
    paddingTop: (Size.touchTarget - LINE_HEIGHT) / 2,
    paddingBottom: (Size.touchTarget - LINE_HEIGHT) / 2,
    lineHeight: LINE_HEIGHT,
  },
}));
