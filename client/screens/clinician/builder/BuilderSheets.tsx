import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "../../../components/BottomSheet";
import { Button } from "../../../components/Button";
import { DateTimeSheet } from "../../../components/DateTimeSheet";
import { FormTextField } from "../../../components/FormTextField";
import { PROGRAM_LIMITS } from "../../../constants/programs";
import { useToast } from "../../../hooks/useToast";
import { countDaysBetween, type CalendarDate } from "../../../lib/dates";
import { useBuilder } from "./BuilderContext";
import { BuilderMenu } from "./BuilderMenu";
import { FrequencySheet } from "./FrequencySheet";
import { SaveTemplateSheet } from "./SaveTemplateSheet";

/** The sheets that concern the program as a whole. */
export function BuilderSheets(): ReactElement {
  const { t } = useTranslation(["builder", "common"]);
  const showToast = useToast();
  const { editor, today, overlay, setOverlay } = useBuilder();
  const { form, values } = editor;
  const close = (): void => setOverlay(null);

  function setStartDate(date: CalendarDate): void {
    close();
    if (Math.abs(countDaysBetween(today, date)) > PROGRAM_LIMITS.startDateDistanceDays) {
      showToast({ message: t("schedule.startDateTooFar"), tone: "error" });
    } else {
      form.setValue("startDate", date === today ? null : date);
    }
  }

  return (
    <>
      <BuilderMenu />
      <DateTimeSheet
        visible={overlay === "startDate"}
        mode="date"
        title={t("schedule.startDate")}
        value={values.startDate ?? today}
        onConfirm={setStartDate}
        onCancel={close}
      />
      <FrequencySheet />
      <BottomSheet
        visible={overlay === "precautions"}
        title={t("precautions.title")}
        onClose={close}
        footer={<Button label={t("common:actions.done")} onPress={close} />}
      >
        <FormTextField
          control={form.control}
          name="precautions"
          label={t("precautions.label")}
          maxLength={PROGRAM_LIMITS.precautionsLength}
          multiline
          autoFocus
        />
      </BottomSheet>
      {overlay === "saveTemplate" && <SaveTemplateSheet onClose={close} />}
    </>
  );
}
