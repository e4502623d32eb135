import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../../components/Text";
import { Title } from "../../components/Title";
import { Spacing } from "../../constants/theme";

export function FormIntro({ heading, text }: { heading: string; text?: string }): ReactElement {
  return (
    <View style={styles.intro}>
      <Title>{heading}</Title>
      {text ? <Text color="textSubtle">{text}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: Spacing.xs, paddingVertical: Spacing.sm },
});
