import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useUpdateProfileMutation } from "../../api/account";
import { useSignOut } from "../../api/auth";
import { getErrorMessage } from "../../api/errorMessages";
import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { DisclaimerCards } from "./DisclaimerCards";
import { FormIntro } from "./FormIntro";
import { SubmitFooter } from "./SubmitFooter";

export function AcceptDisclaimerScreen(): ReactElement {
  const { t } = useTranslation("auth");
  const acceptance = useUpdateProfileMutation();
  const signOut = useSignOut();

  return (
    <Screen
      title={t("disclaimer.title")}
      footer={
        <SubmitFooter
          label={t("disclaimer.accept")}
          busy={acceptance.isPending}
          error={acceptance.isError ? getErrorMessage(acceptance.error) : undefined}
          onSubmit={() => acceptance.mutate({ disclaimerAccepted: true })}
        />
      }
    >
      <FormIntro heading={t("disclaimer.heading")} />
      <DisclaimerCards />
      <Button label={t("disclaimer.decline")} variant="ghost" size="compact" onPress={signOut} />
    </Screen>
  );
}
