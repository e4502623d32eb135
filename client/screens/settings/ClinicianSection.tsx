import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../api/errorMessages";
import type { Link } from "../../api/generated";
import { useEndMyLinkMutation } from "../../api/links";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { SectionLabel } from "../../components/SectionLabel";
import { useToast } from "../../hooks/useToast";
import { ClinicianRows } from "./ClinicianRows";

export function ClinicianSection(): ReactElement {
  const { t } = useTranslation("settings");
  const showToast = useToast();
  const endLink = useEndMyLinkMutation();
  // The link outlives `isVisible`, so that the sheet keeps its title while it closes.
  const [confirmation, setConfirmation] = useState<{ link: Link; isVisible: boolean }>();
  const closeSheet = (): void =>
    setConfirmation((current) => current && { ...current, isVisible: false });

  return (
    <>
      <SectionLabel>{t("clinician.section")}</SectionLabel>
      <ClinicianRows onEndLink={(link) => setConfirmation({ link, isVisible: true })} />
      {confirmation && (
        <ConfirmSheet
          visible={confirmation.isVisible}
          title={t("clinician.endTitle", { name: confirmation.link.clinicianName })}
          message={t("clinician.endMessage")}
          confirmLabel={t("clinician.end")}
          destructive
          busy={endLink.isPending}
          error={endLink.isError ? getErrorMessage(endLink.error) : undefined}
          onConfirm={() =>
            endLink.mutate(confirmation.link.id, {
              onSuccess: () => {
                closeSheet();
                showToast({ message: t("clinician.ended") });
              },
            })
          }
          onCancel={closeSheet}
          onHidden={endLink.reset}
        />
      )}
    </>
  );
}
