import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "../../client/components/BottomSheet";
import { Button } from "../../client/components/Button";
import { Radius, Spacing, Fonts } from "../../client/constants/theme";
import { useTheme } from "../../client/hooks/useTheme";
import type { DateTimePickerProps } from "../../client/services/types";

/** The browser's own date or time input, in a sheet. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { t } = useTranslation("common");
  const { colors, isDark } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  const confirm = (): void => {
    if (inputRef.current?.reportValidity()) props.onConfirm(inputRef.current.value);
  };

  return (
    <BottomSheet
      visible={props.visible}
      title={props.title}
      onClose={props.onCancel}
      footer={<Button label={t("actions.done")} onPress={confirm} />}
    >
      <input
        ref={inputRef}
        required
        type={props.mode}
        aria-label={props.title}
        defaultValue={props.value}
        min={props.minimumDate}
        style={{
          padding: Spacing.lg,
          border: `1px solid ${colors.controlBorder}`,
          borderRadius: Radius.md,
          background: colors.surfaceRecessed,
          color: colors.text,
          colorScheme: isDark ? "dark" : "light",
          font: `24px ${Fonts.mono}`,
        }}
      />
    </BottomSheet>
  );
}
