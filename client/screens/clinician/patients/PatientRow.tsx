import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "../../../components/Avatar";
import { ListRow } from "../../../components/ListRow";
import { PainBadge } from "../../../components/PainBadge";
import { Text } from "../../../components/Text";
import { Spacing } from "../../../constants/theme";
import { useHasLargeText } from "../../../hooks/useFontScale";
import { formatPercent } from "../../../lib/progressFormat";
import type { TriagedPatient } from "../../../lib/triage";
import { formatTriageStatus } from "../../../lib/triageFormat";

interface PatientRowProps {
  triagedPatient: TriagedPatient;
  now: number;
}

export const PatientRow = memo(function PatientRow({
  triagedPatient,
  now,
}: PatientRowProps): ReactElement {
  const { t } = useTranslation("patients");
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { patient, adherencePercent } = triagedPatient;
  const { displayName, latestPain, openAlert } = patient;
  const status = formatTriageStatus(triagedPatient, now);
  const percent = formatPercent(adherencePercent);
  return (
    <ListRow
      title={displayName}
      titleLines={2}
      subtitle={
        <Text
          variant="secondary"
          accessibilityLabel={openAlert ? `${t("row.openAlert")}, ${status}` : undefined}
          style={styles.status}
        >
          {status}
        </Text>
      }
      leading={<Avatar name={displayName} hasAlert={openAlert !== null} />}
      badges={
        <View style={hasLargeText ? styles.inlineScores : styles.scores}>
          {latestPain && (
            <PainBadge
              pain={latestPain.pain}
              accessibilityLabel={t("row.latestPain", { pain: latestPain.pain })}
            />
          )}
          {patient.program && (
            <Text
              variant="number"
              color="textSubtle"
              accessibilityLabel={t("row.adherence", { percent })}
              aria-hidden={adherencePercent === null}
              style={styles.percent}
            >
              {percent}
            </Text>
          )}
        </View>
      }
      showChevron={false}
      onPress={() => navigation.navigate("PatientDetail", { patientId: patient.id })}
    />
  );
});

const styles = StyleSheet.create({
  status: { fontSize: 13, lineHeight: 18 },
  scores: { alignItems: "flex-end", gap: 1 },
  inlineScores: { flexDirection: "row", alignItems: "center", gap: Spacing.sm },
  percent: { fontSize: 14 },
});
