import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useInvitesQuery } from "../../../api/invites";
import { usePatientsQuery } from "../../../api/patients";
import { Card } from "../../../components/Card";
import { CueList } from "../../../components/CueList";
import { QueryState } from "../../../components/QueryState";
import { Screen } from "../../../components/Screen";
import { SectionLabel } from "../../../components/SectionLabel";
import { Skeleton } from "../../../components/Skeleton";
import { Radius } from "../../../constants/theme";
import type { StackScreenProps } from "../../../navigation/routes";
import { ClosedInvite } from "./ClosedInvite";
import { InviteCodeCard } from "./InviteCodeCard";
import { ShareInviteButton } from "./ShareInviteButton";

export function InvitePatientScreen({ route }: StackScreenProps<"InvitePatient">): ReactElement {
  const { t } = useTranslation("patients");
  const invitesQuery = useInvitesQuery();
  const invite = invitesQuery.data?.find(({ code }) => code === route.params.code);
  const { data: patients } = usePatientsQuery();
  const [initialPatients] = useState(patients);
  const newPatient =
    initialPatients &&
    patients?.find(({ linkId }) => initialPatients.every((known) => known.linkId !== linkId));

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
            <ClosedInvite newPatient={newPatient} />
          )
        }
      </QueryState>
    </Screen>
  );
}
