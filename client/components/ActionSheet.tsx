import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, type BottomSheetProps } from "./BottomSheet";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { RowGroup } from "./RowGroup";

export interface SheetAction {
  label: string;
  icon?: IconName;
  description?: string;
  destructive?: boolean;
  disabled?: boolean;
  /** Runs after the sheet is dismissed, so it can open another modal. */
  onPress: () => void;
}

interface ActionSheetProps extends Pick<BottomSheetProps, "visible" | "onClose" | "title"> {
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const { t } = useTranslation("common");
  const selectedAction = useRef<SheetAction | null>(null);

  function runSelectedAction(): void {
    const action = selectedAction.current;
    selectedAction.current = null;
    action?.onPress();
  }

  return (
    <BottomSheet
      {...sheetProps}
      onHidden={runSelectedAction}
      footer={<Button label={t("actions.cancel")} variant="tonal" onPress={sheetProps.onClose} />}
    >
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            destructive={action.destructive}
            disabled={action.disabled}
            showChevron={false}
            onPress={() => {
              selectedAction.current = action;
              sheetProps.onClose();
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
