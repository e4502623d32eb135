import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format, parse } from "date-fns";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { useTheme } from "../hooks/useTheme";
import type { DateTimePickerProps } from "../services/types";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";

const VALUE_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" } as const;

/** No zone changes its clocks on this date, so every time of day exists on it. */
const REFERENCE_DATE = new Date(2020, 0, 15);

function getPickerProps({ mode, value, minimumDate }: DateTimePickerProps): {
  mode: "date" | "time";
  value: Date;
  minimumDate?: Date;
} {
  return {
    mode,
    value: parse(value, VALUE_FORMATS[mode], REFERENCE_DATE),
    minimumDate: minimumDate ? parse(minimumDate, VALUE_FORMATS.date, REFERENCE_DATE) : undefined,
  };
}

/** The library's component would reset the open dialog on each render, so this uses its function. */
function AndroidDialog(props: DateTimePickerProps): null {
  const { visible, mode } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerProps(props),
      onValueChange: (_event, date) => props.onConfirm(format(date, VALUE_FORMATS[mode])),
      onDismiss: props.onCancel,
    }),
  );

  useEffect(() => {
    if (!visible) return;
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [visible, mode]);

  return null;
}

/** The iOS picker is a view, so a sheet supplies its title and its Done button. */
function IosSheet(props: DateTimePickerProps): ReactElement {
  const { t } = useTranslation("common");
  const { colors, isDark } = useTheme();
  const [draft, setDraft] = useState<string>();
  const value = draft ?? props.value;

  return (
    <BottomSheet
      visible={props.visible}
      title={props.title}
      onClose={props.onCancel}
      onHidden={() => setDraft(undefined)}
      footer={<Button label={t("actions.done")} onPress={() => props.onConfirm(value)} />}
    >
      <DateTimePicker
        {...getPickerProps({ ...props, value })}
        display={props.mode === "date" ? "inline" : "spinner"}
        themeVariant={isDark ? "dark" : "light"}
        accentColor={colors.accent}
        style={styles.picker}
        onValueChange={(_event, date) => setDraft(format(date, VALUE_FORMATS[props.mode]))}
      />
    </BottomSheet>
  );
}

export const NativeDateTimePicker = Platform.OS === "android" ? AndroidDialog : IosSheet;

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
