import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "./Banner";
import { BottomSheet, type BottomSheetProps } from "./BottomSheet";
import { Button } from "./Button";
import { Text } from "./Text";

export interface ConfirmSheetProps extends Pick<
  BottomSheetProps,
  "visible" | "onHidden" | "children"
> {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  busy,
  error,
  onConfirm,
  onCancel,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation("common");
  return (
    <BottomSheet
      {...sheetProps}
      onClose={onCancel}
      footer={
        <>
          {error ? <Banner tone="danger" message={error} /> : null}
          <Button
            label={confirmLabel}
            variant={destructive ? "danger" : "primary"}
            busy={busy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t("actions.cancel")} variant="tonal" onPress={onCancel} />
        </>
      }
    >
      {message ? <Text color="textSubtle">{message}</Text> : null}
      {children}
    </BottomSheet>
  );
}
