import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ConfirmSheetProps } from "../components/ConfirmSheet";

interface UnsavedChangesGuard {
  sheetProps: ConfirmSheetProps;
  /** Lets the next navigation through without confirmation. Call it after a successful save. */
  allowLeave: () => void;
}

/** Intercepts the back button, the swipe gesture and Android back while `isDirty` is true. */
export function useUnsavedChangesGuard(isDirty: boolean): UnsavedChangesGuard {
  const { t } = useTranslation("common");
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
      setIsSheetVisible(true);
    }
  });

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
    sheetProps: {
      visible: isSheetVisible,
      title: t("unsavedChanges.title"),
      message: t("unsavedChanges.message"),
      confirmLabel: t("actions.discard"),
      cancelLabel: t("unsavedChanges.keepEditing"),
      destructive: true,
      onConfirm: () => setIsSheetVisible(false),
      onCancel: () => {
        setBlockedAction(null);
        setIsSheetVisible(false);
      },
      onHidden: () => {
        if (blockedAction) navigation.dispatch(blockedAction);
      },
    },
  };
}
