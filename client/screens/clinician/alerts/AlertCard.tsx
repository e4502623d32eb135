import { useNavigation } from "@react-navigation/native";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Alert } from "../../../api/generated";
import { Avatar } from "../../../components/Avatar";
import { Card } from "../../../components/Card";
import { Divider } from "../../../components/Divider";
import { Icon } from "../../../components/Icon";
import { PressableScale } from "../../../components/PressableScale";
import { SectionLabel } from "../../../components/SectionLabel";
import { Text } from "../../../components/Text";
import { Spacing } from "../../../constants/theme";
import { useHasLargeText } from "../../../hooks/useFontScale";
import { useNow } from "../../../hooks/useNow";
import { formatDateTime, formatRelativeTime } from "../../../lib/dateFormat";
import { getDateInZone } from "../../../lib/timeZones";
import { AlertActions } from "./AlertActions";
import { AlertScoreRow } from "./AlertScoreRow";

const LATE_ARRIVAL_MINUTES = 15;

interface AlertCardProps {
  alert: Alert;
  /** Omits the name and the actions that the patient's own screen already shows. */
  isOnPatientScreen?: boolean;
}

export function AlertCard({ alert, isOnPatientScreen = false }: AlertCardProps): ReactElement {
  const { t } = useTranslation("alerts");
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const now = useNow();
  const { patientId, patientName, patientTimeZone: timeZone, acknowledgedAt } = alert;
  const today = getDateInZone(now, timeZone);
  const isOpen = alert.status === "open";
  const headline = `${t("highPain")} · ${formatRelativeTime(alert.loggedAt, now, timeZone)}`;
  const isLate = differenceInMinutes(alert.createdAt, alert.loggedAt) >= LATE_ARRIVAL_MINUTES;

  return (
    <Card variant={isOpen ? "danger" : "plain"}>
      {isOnPatientScreen ? (
        <SectionLabel>{headline}</SectionLabel>
      ) : (
        <>
          <PressableScale
            accessibilityLabel={undefined}
            pressedScale={0.985}
            onPress={() => navigation.navigate("PatientDetail", { patientId })}
            style={styles.patient}
          >
            {!hasLargeText && <Avatar name={patientName} hasAlert={isOpen} />}
            <View style={styles.patientText}>
              <Text variant="bodyStrong">{patientName}</Text>
              <Text variant="secondary">{headline}</Text>
            </View>
            <Icon name="chevron-right" color="textSubtle" />
          </PressableScale>
          <Divider />
        </>
      )}
      {alert.scores.map((score) => (
        <AlertScoreRow
          key={score.recordId}
          score={score}
          time={formatDateTime(score.loggedAt, timeZone, today)}
        />
      ))}
      {isOpen && isLate && (
        <Text variant="secondary">
          {t("lateArrival", { time: formatDateTime(alert.createdAt, timeZone, today) })}
        </Text>
      )}
      {isOpen && <AlertActions alert={alert} hasShortcuts={!isOnPatientScreen} />}
      {acknowledgedAt && (
        <View style={styles.acknowledgement}>
          <Icon name="check" size={16} color="accent" />
          <Text variant="secondary" style={styles.patientText}>
            {t("acknowledgedAt", { time: formatDateTime(acknowledgedAt, timeZone, today) })}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  patient: { flexDirection: "row", alignItems: "center", gap: Spacing.md },
  patientText: { flex: 1 },
  acknowledgement: { flexDirection: "row", alignItems: "center", gap: Spacing.sm },
});
