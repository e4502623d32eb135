import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useExportDataMutation } from "../../api/account";
import { getErrorMessage } from "../../api/errorMessages";
import { ListRow } from "../../components/ListRow";
import { RowGroup } from "../../components/RowGroup";
import { SectionLabel } from "../../components/SectionLabel";
import { useToast } from "../../hooks/useToast";

export function AccountSection(): ReactElement {
  const { t } = useTranslation(["settings", "auth", "common"]);
  const navigation = useNavigation();
  const showToast = useToast();
  const dataExport = useExportDataMutation();

  function exportData(): void {
    dataExport.mutate(undefined, {
      onError: (error) =>
        showToast({
          message: getErrorMessage(error, t("export.failed")),
          tone: "error",
          action: { label: t("common:actions.retry"), onPress: exportData },
        }),
    });
  }

  return (
    <>
      <SectionLabel>{t("account.section")}</SectionLabel>
      <RowGroup>
        <ListRow
          icon="lock"
          title={t("password.title")}
          onPress={() => navigation.navigate("ChangePassword")}
        />
        <ListRow
          icon="download"
          title={t("export.title")}
          subtitle={t(dataExport.isPending ? "export.busy" : "export.hint")}
          showChevron={false}
          disabled={dataExport.isPending}
          onPress={exportData}
        />
        <ListRow
          icon="info"
          title={t("auth:disclaimer.title")}
          onPress={() => navigation.navigate("Disclaimer")}
        />
      </RowGroup>
    </>
  );
}
