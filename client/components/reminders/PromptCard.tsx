import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/theme";
import { Button } from "../Button";
import { ButtonRow } from "../ButtonRow";
import { Card } from "../Card";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";

interface PromptCardProps {
  icon: IconName;
  title: string;
  message: string;
  acceptLabel: string;
  declineLabel: string;
  busy?: boolean;
  onAccept: () => void;
  onDecline: () => void;
}

/** An offer that the patient accepts or declines without leaving the screen. */
export function PromptCard({
  icon,
  title,
  message,
  acceptLabel,
  declineLabel,
  busy,
  onAccept,
  onDecline,
}: PromptCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.content}>
        <Icon name={icon} size={22} color="accent" />
        <View style={styles.text}>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="secondary">{message}</Text>
        </View>
      </View>
      <ButtonRow>
        <Button size="compact" label={acceptLabel} busy={busy} onPress={onAccept} />
        <Button size="compact" variant="outline" label={declineLabel} onPress={onDecline} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: "row", gap: Spacing.md },
  text: { flex: 1, gap: Spacing.xs },
});
