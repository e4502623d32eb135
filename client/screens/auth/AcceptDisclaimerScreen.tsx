import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useUpdateProfileMutation } from "../../api/account";
import { useSignOut } from "../../api/auth";
import { getErrorMessage } from "../../api/errorMessages";
import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { useIsCompact } from "../../hooks/useIsCompact";
import { DisclaimerCards } from "./DisclaimerCards";
import { FormIntro } from "./FormIntro";
import { SubmitFooter } from "./SubmitFooter";

export function AcceptDisclaimerScreen(): ReactElement {
  const { t } = useTranslation("auth");
  const acceptance = useUpdateProfileMutation();
  const signOut = useSignOut();
  const isCompact = useIsCompact();

  return (
    <Screen
      title={t(isCompact ? "disclaimer.heading" : "disclaimer.title")}
      footer={
        <SubmitFooter
          label={t("disclaimer.accept")}
          busy={acceptance.isPending}
          error={acceptance.isError ? getErrorMessage(acceptance.error) : undefined}
          onSubmit={() => acceptance.mutate({ disclaimerAccepted: true })}
        />
      }
    >
      {/* On a short screen, the header takes the heading so that the last card shows. */}
      {!isCompact && <FormIntro heading={t("disclaimer.heading")} />}
      <DisclaimerCards />
      <Button label={t("disclaimer.decline")} variant="ghost" size="compact" onPress={signOut} />
    </Screen>
  );
}
