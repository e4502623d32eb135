import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useInvitesQuery } from "../../../api/invites";
import { Card } from "../../../components/Card";
import { CueList } from "../../../components/CueList";
import { EmptyState } from "../../../components/EmptyState";
import { QueryState } from "../../../components/QueryState";
import { Screen } from "../../../components/Screen";
import { SectionLabel } from "../../../components/SectionLabel";
import { Skeleton } from "../../../components/Skeleton";
import { Radius } from "../../../constants/theme";
import type { StackScreenProps } from "../../../navigation/routes";
import { InviteCodeCard } from "./InviteCodeCard";
import { ShareInviteButton } from "./ShareInviteButton";

export function InvitePatientScreen({
  navigation,
  route,
}: StackScreenProps<"InvitePatient">): ReactElement {
  const { t } = useTranslation("patients");
  const invitesQuery = useInvitesQuery();
  const invite = invitesQuery.data?.find(({ code }) => code === route.params.code);

  return (
    <Screen
      title={t("invite.title")}
      leading="back"
      onRefresh={invitesQuery.refetch}
      footer={invite && <ShareInviteButton invite={invite} />}
    >
      <QueryState query={invitesQuery} skeleton={<Skeleton height={230} radius={Radius.card} />}>
        {() =>
          invite ? (
            <>
              <InviteCodeCard invite={invite} />
              <Card>
                <SectionLabel>{t("invite.stepsTitle")}</SectionLabel>
                <CueList
                  cues={[
                    t("invite.steps.signUp"),
                    t("invite.steps.enterCode"),
                    t("invite.steps.appears"),
                  ]}
                />
              </Card>
            </>
          ) : (
            <EmptyState
              illustration="done"
              title={t("invite.closed.title")}
              message={t("invite.closed.message")}
              action={{ label: t("backToPatients"), onPress: () => navigation.goBack() }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
