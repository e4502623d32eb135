import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useProgressQuery } from "../../../api/progress";
import { QueryState } from "../../../components/QueryState";
import { Screen } from "../../../components/Screen";
import { SettingsButton } from "../../../components/SettingsButton";
import { Skeleton, SkeletonRows } from "../../../components/Skeleton";
import { Radius } from "../../../constants/theme";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { ExplanationButton } from "./ExplanationButton";
import { ProgressList } from "./ProgressList";

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation("progress");
  const query = useProgressQuery(useCurrentUser().id);
  const skeleton = (
    <>
      <Skeleton height={360} radius={Radius.card} />
      <Skeleton height={220} radius={Radius.card} />
      <SkeletonRows count={2} leading="none" />
    </>
  );
  return (
    <Screen
      title={t("title")}
      leading={<ExplanationButton />}
      trailing={<SettingsButton />}
      scroll={false}
    >
      <QueryState query={query} skeleton={skeleton} padded>
        {(progress) => <ProgressList progress={progress} onRefresh={query.refetch} />}
      </QueryState>
    </Screen>
  );
}
