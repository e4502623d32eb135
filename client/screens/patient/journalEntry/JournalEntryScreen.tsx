import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useJournal } from "../../../api/journal";
import { Button } from "../../../components/Button";
import { Screen } from "../../../components/Screen";
import { HighPainNotice } from "../../../components/sync/HighPainNotice";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import type { StackScreenProps } from "../../../navigation/routes";
import { JournalForm } from "./JournalForm";

export function JournalEntryScreen({
  navigation,
  route,
}: StackScreenProps<"JournalEntry">): ReactElement {
  const { t } = useTranslation(["journal", "common"]);
  const { entries } = useJournal(useCurrentUser().id);
  const entryId = route.params?.entryId;
  // Read once, so that a deletion or a refetch does not change the form under the user.
  const [entry] = useState(() => entries?.find(({ id }) => id === entryId));
  const [highPain, setHighPain] = useState<{ recordId: string; pain: number }>();

  if (highPain === undefined) {
    return (
      <JournalForm
        entryId={entryId}
        entry={entry}
        onHighPainSaved={(recordId, pain) => setHighPain({ recordId, pain })}
      />
    );
  }
  return (
    <Screen
      title={t("form.saved")}
      leading="close"
      footer={<Button label={t("common:actions.done")} onPress={() => navigation.goBack()} />}
    >
      <HighPainNotice {...highPain} />
    </Screen>
  );
}
