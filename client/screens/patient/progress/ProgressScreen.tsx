import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useProgressQuery } from "../../../api/progress";
import { QueryState } from "../../../components/QueryState";
import { Screen } from "../../../components/Screen";
import { SettingsButton } from "../../../components/SettingsButton";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { ExplanationButton } from "./ExplanationButton";
import { ProgressList } from "./ProgressList";
import { ProgressSkeleton } from "./ProgressSkeleton";

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation("progress");
  const query = useProgressQuery(useCurrentUser().id);
  return (
    <Screen
      title={t("title")}
      leading={<ExplanationButton />}
      trailing={<SettingsButton />}
      scroll={false}
    >
      <QueryState query={query} skeleton={<ProgressSkeleton />} padded>
        {(progress) => <ProgressList progress={progress} query={query} />}
      </QueryState>
    </Screen>
  );
}
