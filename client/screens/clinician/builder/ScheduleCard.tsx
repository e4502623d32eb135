import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { PROGRAM_LIMITS } from "../../../constants/programs";
import { Size, Spacing } from "../../../constants/theme";
import { formatRelativeDate, formatShortDate } from "../../../lib/dateFormat";
import { isStartDateFixed, resolveStartDate } from "../../../lib/programForm";
import { formatFrequency } from "../../../lib/programFormat";
import { NameField } from "../NameField";
import { useBuilder } from "./BuilderContext";
import { InlineButton } from "./InlineButton";
import { WeekdayPicker } from "./WeekdayPicker";

export function ScheduleCard(): ReactElement {
  const { t } = useTranslation("builder");
  const { editor, activeProgram, patientName, today, setOverlay } = useBuilder();
  const { form, values, base } = editor;
  const startDate = resolveStartDate(values, base, today);
  const isFixed = isStartDateFixed(base, today);

  const noticeValues = {
    name: patientName,
    program: activeProgram?.name,
    date: formatShortDate(startDate, today),
  };
  const notices = [
    base && startDate <= today && t("schedule.notices.nextVersion", noticeValues),
    !base &&
      activeProgram &&
      t(`schedule.notices.${startDate > today ? "endsNow" : "replaces"}`, noticeValues),
    !isFixed && startDate < today && t("schedule.notices.pastStart", noticeValues),
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <NameField
        control={form.control}
        label={t("name")}
        placeholder={t("namePlaceholder")}
        maxLength={PROGRAM_LIMITS.nameLength}
      />
      <WeekdayPicker
        value={values.weekdays}
        onChange={(weekdays) => form.setValue("weekdays", weekdays)}
      />
      <View style={styles.options}>
        {isFixed ? (
          <View style={styles.fixedDate}>
            <Icon name="lock" size={18} color="textSubtle" />
            <Text color="textSubtle" style={styles.fixedDateText}>
              {t("schedule.started", noticeValues)}
            </Text>
          </View>
        ) : (
          <InlineButton
            icon="calendar"
            label={t(startDate < today ? "schedule.started" : "schedule.starts", {
              date: formatRelativeDate(startDate, today),
            })}
            onPress={() => setOverlay("startDate")}
          />
        )}
        <InlineButton
          icon="repeat"
          label={formatFrequency(values.sessionsPerDay)}
          onPress={() => setOverlay("frequency")}
        />
      </View>
      {notices.length > 0 && (
        <Text variant="secondary" style={styles.notice}>
          {notices.join(" ")}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: Spacing.xs },
  options: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: Spacing.sm,
    marginTop: Spacing.xs,
  },
  fixedDate: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.sm,
    minHeight: Size.touchTarget,
  },
  fixedDateText: { flexShrink: 1 },
  notice: { marginBottom: Spacing.md },
});
