import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../components/ConfirmSheet";
import { Screen } from "../../components/Screen";
import { useToast } from "../../hooks/useToast";
import { useUnsavedChangesGuard } from "../../hooks/useUnsavedChangesGuard";
import { SubmitFooter } from "../auth/SubmitFooter";

interface SettingsFormProps {
  title: string;
  savedMessage: string;
  isDirty: boolean;
  mutation: { isPending: boolean; isSuccess: boolean };
  error: string | undefined;
  onSubmit: () => void;
  children: ReactNode;
}

/** A screen with a pinned Save. It asks before discarding input and closes once saved. */
export function SettingsForm({
  title,
  savedMessage,
  isDirty,
  mutation,
  error,
  onSubmit,
  children,
}: SettingsFormProps): ReactElement {
  const { t } = useTranslation("common");
  const navigation = useNavigation();
  const showToast = useToast();
  const guard = useUnsavedChangesGuard(isDirty);

  const closeSavedForm = useEffectEvent(() => {
    guard.allowLeave();
    navigation.goBack();
    showToast({ message: savedMessage, tone: "success" });
  });
  useEffect(() => {
    if (mutation.isSuccess) closeSavedForm();
  }, [mutation.isSuccess]);

  return (
    <Screen
      title={title}
      leading="back"
      footer={
        <SubmitFooter
          label={t("actions.save")}
          busy={mutation.isPending}
          error={error}
          onSubmit={onSubmit}
        />
      }
    >
      {children}
      <ConfirmSheet {...guard.sheetProps} />
    </Screen>
  );
}
