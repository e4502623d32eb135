import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";

import { getErrorMessage } from "../../../api/errorMessages";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { Text } from "../../../components/Text";
import { useHasLargeText } from "../../../hooks/useFontScale";
import { listMissingFields } from "../../../lib/programForm";
import { useBuilder } from "./BuilderContext";
import type { ProgramSaveState } from "./useProgramSave";

export function SaveFooter({ save }: { save: ProgramSaveState }): ReactElement {
  const { t } = useTranslation("builder");
  const hasLargeText = useHasLargeText();
  // The footer rises with the keyboard, where a large hint would cover the focused field.
  const isHintHidden = useKeyboardState(({ isVisible }) => isVisible) && hasLargeText;
  const { editor, patientName } = useBuilder();
  const [first, second, third] = listMissingFields(editor.values).map((field) =>
    t(`missing.${field}`),
  );
  const sentenceKey = third ? "missing.three" : second ? "missing.two" : "missing.one";
  const saveLabel = t("save", { name: patientName });
  const hint = first ? t(sentenceKey, { first, second, third }) : !editor.isDirty && t("unchanged");

  return (
    <>
      {save.error && <Banner tone="danger" message={getErrorMessage(save.error)} />}
      {hint && !isHintHidden && (
        <Text variant="secondary" align="center">
          {hint}
        </Text>
      )}
      <Button
        label={hasLargeText ? t("saveShort") : saveLabel}
        accessibilityLabel={saveLabel}
        disabled={hint !== false}
        busy={save.isPending}
        onPress={save.submit}
      />
    </>
  );
}
