import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";

import { Banner } from "../../../components/Banner";
import { EmptyState } from "../../../components/EmptyState";
import { GroupedRow } from "../../../components/GroupedRow";
import { SectionLabel } from "../../../components/SectionLabel";
import { Text } from "../../../components/Text";
import { Spacing } from "../../../constants/theme";
import { useListProps } from "../../../hooks/useListProps";
import { useNow } from "../../../hooks/useNow";
import { InviteRow } from "./InviteRow";
import { PatientRow } from "./PatientRow";
import type { PatientSection } from "./patientSections";
import { useInviteButtonProps } from "./useInviteButtonProps";

const ADHERENCE_SECTION_KEYS: PatientSection["key"][] = ["needsAttention", "onTrack"];

interface PatientListProps {
  sections: PatientSection[];
  hasNoPatients: boolean;
  onRefresh: () => Promise<unknown>;
  /** Set while the pending invites have failed to load. */
  onRetryInvites: (() => void) | undefined;
  onClearFilters: () => void;
}

export function PatientList({
  sections,
  hasNoPatients,
  onRefresh,
  onRetryInvites,
  onClearFilters,
}: PatientListProps): ReactElement {
  const { t } = useTranslation(["patients", "common"]);
  const listProps = useListProps(onRefresh);
  const inviteButtonProps = useInviteButtonProps();
  const now = useNow();

  return (
    <SectionList<PatientSection["data"][number], PatientSection>
      {...listProps}
      sections={sections}
      extraData={now}
      stickySectionHeadersEnabled={false}
      initialNumToRender={14}
      windowSize={7}
      keyExtractor={(item) => ("code" in item ? item.code : item.patient.id)}
      renderSectionHeader={({ section }) => (
        <SectionLabel
          style={styles.sectionLabel}
          trailing={
            ADHERENCE_SECTION_KEYS.includes(section.key) && (
              <Text variant="caption">{t("adherenceColumn")}</Text>
            )
          }
        >
          {t(`groups.${section.key}`)}
        </SectionLabel>
      )}
      renderSectionFooter={() => <View style={styles.sectionGap} />}
      renderItem={({ item, index, section }) => (
        <GroupedRow index={index} count={section.data.length}>
          {"code" in item ? (
            <InviteRow invite={item} />
          ) : (
            <PatientRow triagedPatient={item} now={now} />
          )}
        </GroupedRow>
      )}
      ListHeaderComponentStyle={hasNoPatients && styles.emptyHeader}
      ListHeaderComponent={
        hasNoPatients ? (
          <EmptyState
            illustration="patients"
            title={t("empty.title")}
            message={t("empty.message")}
            action={inviteButtonProps}
          />
        ) : undefined
      }
      ListEmptyComponent={
        hasNoPatients ? undefined : (
          <EmptyState
            illustration="search"
            title={t("noMatches.title")}
            message={t("noMatches.message")}
            action={{ label: t("noMatches.action"), variant: "outline", onPress: onClearFilters }}
          />
        )
      }
      ListFooterComponent={
        onRetryInvites && (
          <Banner
            message={t("invite.loadFailed")}
            action={{ label: t("common:actions.retry"), onPress: onRetryInvites }}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionLabel: { marginBottom: Spacing.sm },
  sectionGap: { height: Spacing.lg },
  emptyHeader: { flexGrow: 1 },
});
