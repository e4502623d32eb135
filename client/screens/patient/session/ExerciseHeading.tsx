import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { Title } from "../../../components/Title";
import { Size, Spacing } from "../../../constants/theme";
import { useIsCompact } from "../../../hooks/useIsCompact";
import { useSession } from "../../../hooks/useSessionStore";
import { describeDose, formatDoseDetails } from "../../../lib/dose";
import { getPrescription } from "../../../lib/session/activeSession";

/** Longer names take the smaller title, so that they leave room for the figure. */
const MAX_TITLE_LENGTH = 22;

interface ExerciseHeadingProps {
  /** Shows "3 sets of 10" instead of "3 × 10". */
  isDoseInWords?: boolean;
}

export function ExerciseHeading({ isDoseInWords = false }: ExerciseHeadingProps): ReactElement {
  const { t } = useTranslation("session");
  const navigation = useNavigation();
  const programId = useSession(({ program }) => program.id);
  const prescription = useSession(getPrescription);
  const { name } = prescription.exercise;
  const isSmall = useIsCompact() || name.length > MAX_TITLE_LENGTH;

  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <Title isSmall={isSmall}>{name}</Title>
        <Text color="textSubtle" accessibilityLabel={describeDose(prescription)}>
          {isDoseInWords ? describeDose(prescription) : formatDoseDetails(prescription)}
        </Text>
      </View>
      <IconButton
        icon="info"
        variant="tonal"
        size={Size.sessionTouchTarget}
        accessibilityLabel={t("header.details", { name })}
        onPress={() =>
          navigation.navigate("ExerciseDetail", { programId, prescriptionId: prescription.id })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: Spacing.md },
  titles: { flex: 1 },
});
