import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getErrorMessage } from "../../../api/errorMessages";
import type { PatientOverview } from "../../../api/generated";
import { useSharePdfMutation } from "../../../api/pdfs";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { Spacing } from "../../../constants/theme";
import { useIsNarrow } from "../../../hooks/useIsNarrow";
import { useToast } from "../../../hooks/useToast";

export function PatientActions({ patient }: { patient: PatientOverview }): ReactElement {
  const { t } = useTranslation(["patients", "common"]);
  const navigation = useNavigation();
  const showToast = useToast();
  const isNarrow = useIsNarrow();
  const sharePdf = useSharePdfMutation();
  const { id: patientId, displayName: name, linkId, program } = patient;

  function openThread(): void {
    navigation.navigate("Thread", { conversationId: linkId });
  }

  function sendPdf(programId: string): void {
    const isRetry = sharePdf.isError && sharePdf.variables.programId === programId;
    sharePdf.mutate(isRetry ? sharePdf.variables : { programId, messageId: randomUUID() }, {
      onSuccess: () =>
        showToast({
          message: t("detail.pdfShared", { name }),
          tone: "success",
          action: { label: t("detail.viewThread"), onPress: openThread },
        }),
    });
  }

  return (
    <>
      <View style={styles.row}>
        <Button
          size="compact"
          label={t(program ? "detail.editProgram" : "detail.assignProgram")}
          onPress={() =>
            navigation.navigate("ProgramBuilder", { patientId, mode: program ? "edit" : "new" })
          }
          style={styles.button}
        />
        {program && (
          <Button
            size="compact"
            variant="outline"
            label={t("detail.sharePdf")}
            busy={sharePdf.isPending}
            onPress={() => sendPdf(program.id)}
            style={styles.button}
          />
        )}
        {program && isNarrow ? (
          <IconButton
            variant="tonal"
            icon="message-circle"
            iconSize={20}
            accessibilityLabel={t("detail.message")}
            onPress={openThread}
          />
        ) : (
          <Button
            size="compact"
            variant="outline"
            label={t("detail.message")}
            onPress={openThread}
            style={styles.button}
          />
        )}
      </View>
      {program && sharePdf.isError && (
        <Banner
          tone="danger"
          message={getErrorMessage(sharePdf.error, t("detail.pdfFailed"))}
          action={{ label: t("common:actions.retry"), onPress: () => sendPdf(program.id) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: Spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: Spacing.md },
});
