import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components/ListRow";
import { RowGroup } from "../../../components/RowGroup";
import { useBuilder } from "./BuilderContext";

export function ProgramExtras(): ReactElement {
  const { t } = useTranslation("builder");
  const { editor, patientName, setOverlay } = useBuilder();
  return (
    <RowGroup>
      <ListRow
        icon="alert-triangle"
        title={t("precautions.title")}
        subtitle={editor.values.precautions.trim() || t("precautions.none")}
        onPress={() => setOverlay("precautions")}
      />
      <ListRow
        icon="eye"
        title={t("preview.open", { name: patientName })}
        subtitle={t("preview.hint")}
        onPress={() => setOverlay("preview")}
      />
    </RowGroup>
  );
}
