import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Logo } from "../../components/Logo";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { Spacing } from "../../constants/theme";
import { useHasLargeText } from "../../hooks/useFontScale";
import { useIsCompact } from "../../hooks/useIsCompact";
import type { StackScreenProps } from "../../navigation/routes";
import { FeatureRow } from "./FeatureRow";

const FEATURES = [
  { name: "guided", icon: "play" },
  { name: "progress", icon: "trending-up" },
  { name: "messages", icon: "message-circle" },
] as const;

export function WelcomeScreen({ navigation }: StackScreenProps<"Welcome">): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const isInline = isCompact && !hasLargeText;
  return (
    <Screen
      footer={
        <>
          <Button
            label={t("welcome.createAccount")}
            onPress={() => navigation.navigate("SignUp")}
          />
          <Button
            label={t("welcome.signIn")}
            variant="outline"
            onPress={() => navigation.navigate("SignIn")}
          />
        </>
      }
    >
      <View style={[styles.hero, isInline && styles.inlineHero]}>
        <Logo size={isCompact ? 64 : 96} />
        <View style={!isInline && styles.centered}>
          <Text
            variant={isCompact ? "title" : "display"}
            role="heading"
            maxFontSizeMultiplier={1.2}
          >
            {t("common:appName")}
          </Text>
          <Text variant={isCompact ? "body" : "bodyLarge"} color="textSubtle" align="center">
            {t("welcome.tagline")}
          </Text>
        </View>
      </View>
      <Card variant="accent" style={styles.features}>
        {FEATURES.map(({ name, icon }) => (
          <FeatureRow
            key={name}
            icon={icon}
            title={t(`welcome.features.${name}.title`)}
            text={t(`welcome.features.${name}.text`)}
          />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: Spacing.lg,
  },
  inlineHero: { flexDirection: "row", flexWrap: "wrap", alignContent: "center", gap: Spacing.sm },
  centered: { alignItems: "center" },
  features: { gap: Spacing.lg },
});
