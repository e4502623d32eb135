import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteJournalEntryMutation } from "../../../api/journal";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { IconButton } from "../../../components/IconButton";
import { useQueuedWriteToast } from "../../../hooks/useQueuedWriteToast";

interface DeleteEntryButtonProps {
  entryId: string;
  /** Called once the confirmation sheet has left the screen. */
  onDeleted: () => void;
}

export function DeleteEntryButton({ entryId, onDeleted }: DeleteEntryButtonProps): ReactElement {
  const { t } = useTranslation(["journal", "common"]);
  const showToast = useQueuedWriteToast();
  const deleteEntry = useDeleteJournalEntryMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleHidden(): void {
    if (!deleteEntry.isSuccess) return;
    showToast({ message: t("delete.done") });
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon="trash-2"
        color="danger"
        accessibilityLabel={t("delete.action")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming && !deleteEntry.isSuccess}
        title={t("delete.title")}
        message={t("delete.message")}
        confirmLabel={t("common:actions.delete")}
        destructive
        busy={deleteEntry.isPending}
        error={deleteEntry.isError ? t("common:saveFailed") : undefined}
        onConfirm={() => deleteEntry.mutate(entryId)}
        onCancel={() => setIsConfirming(false)}
        onHidden={handleHidden}
      />
    </>
  );
}
