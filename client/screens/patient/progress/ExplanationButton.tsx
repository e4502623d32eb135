import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BottomSheet } from "../../../components/BottomSheet";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";

const TOPICS = ["streak", "adherence", "counting", "chart"] as const;

/** Opens a sheet that explains the streak, adherence and the chart. */
export function ExplanationButton(): ReactElement {
  const { t } = useTranslation(["progress", "common"]);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="help-circle"
        accessibilityLabel={t("explanation.open")}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={t("explanation.open")}
        onClose={closeSheet}
        footer={<Button label={t("common:actions.done")} variant="tonal" onPress={closeSheet} />}
      >
        {TOPICS.map((topic) => (
          <View key={topic}>
            <Text role="heading" variant="bodyStrong">
              {t(`explanation.${topic}Title`)}
            </Text>
            <Text color="textSubtle">{t(`explanation.${topic}`)}</Text>
          </View>
        ))}
      </BottomSheet>
    </>
  );
}
