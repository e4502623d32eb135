import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../../components/Text";
import { Spacing } from "../../constants/theme";

export function FormIntro({ heading, text }: { heading: string; text?: string }): ReactElement {
  return (
    <View style={styles.intro}>
      <Text variant="title" role="heading">
        {heading}
      </Text>
      {text ? <Text color="textSubtle">{text}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: Spacing.xs, paddingVertical: Spacing.sm },
});
