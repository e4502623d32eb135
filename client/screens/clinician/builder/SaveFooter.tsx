import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../../api/errorMessages";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { Text } from "../../../components/Text";
import { listMissingFields } from "../../../lib/programForm";
import { useBuilder } from "./BuilderContext";
import type { ProgramSaveState } from "./useProgramSave";

export function SaveFooter({ save }: { save: ProgramSaveState }): ReactElement {
  const { t } = useTranslation("builder");
  const { editor, patientName } = useBuilder();
  const [first, second, third] = listMissingFields(editor.values).map((field) =>
    t(`missing.${field}`),
  );
  const sentenceKey = third ? "missing.three" : second ? "missing.two" : "missing.one";

  return (
    <>
      {save.error && <Banner tone="danger" message={getErrorMessage(save.error)} />}
      {first && (
        <Text variant="secondary" align="center">
          {t(sentenceKey, { first, second, third })}
        </Text>
      )}
      <Button
        label={t("save", { name: patientName })}
        disabled={first !== undefined}
        busy={save.isPending}
        onPress={save.submit}
      />
    </>
  );
}
