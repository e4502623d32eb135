import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet } from "react-native";

import { getErrorMessage } from "../../../api/errorMessages";
import { useExercisesQuery } from "../../../api/exercises";
import type { Template } from "../../../api/generated";
import { useDeleteTemplateMutation, useTemplatesQuery } from "../../../api/templates";
import { CardSeparator } from "../../../components/CardSeparator";
import { ChipRow } from "../../../components/ChipRow";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { EmptyState } from "../../../components/EmptyState";
import { RegionChips } from "../../../components/exercises/RegionChips";
import { QueryState } from "../../../components/QueryState";
import { ScreenOverlay } from "../../../components/ScreenOverlay";
import { SearchField } from "../../../components/SearchField";
import { SectionLabel } from "../../../components/SectionLabel";
import { Skeleton } from "../../../components/Skeleton";
import type { Region } from "../../../constants/regions";
import { Radius, Spacing } from "../../../constants/theme";
import { useListProps } from "../../../hooks/useListProps";
import { matchesSearch } from "../../../lib/search";
import { TemplateCard } from "./TemplateCard";
import { useProgramSources } from "./useProgramSources";

export function TemplatePicker({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["builder", "common"]);
  const { startFromTemplate } = useProgramSources();
  const templatesQuery = useTemplatesQuery();
  const exercisesQuery = useExercisesQuery();
  const deleteMutation = useDeleteTemplateMutation();
  const refetch = (): Promise<unknown> =>
    Promise.all([templatesQuery.refetch(), exercisesQuery.refetch()]);
  const listProps = useListProps(refetch);
  const [searchText, setSearchText] = useState("");
  const [region, setRegion] = useState<Region | null>(null);
  const [templateToDelete, setTemplateToDelete] = useState<Template | null>(null);

  const matches = (templatesQuery.data ?? []).filter(
    (template) =>
      (region === null || template.region === region) && matchesSearch(searchText, [template.name]),
  );
  const sections = [
    { title: t("templates.own"), data: matches.filter(({ isBuiltIn }) => !isBuiltIn) },
    { title: t("templates.builtIn"), data: matches.filter(({ isBuiltIn }) => isBuiltIn) },
  ].filter(({ data }) => data.length > 0);

  function clearFilters(): void {
    setSearchText("");
    setRegion(null);
  }

  function closeDeleteSheet(): void {
    setTemplateToDelete(null);
    deleteMutation.reset();
  }

  return (
    <ScreenOverlay
      title={t("templates.title")}
      onClose={onClose}
      scroll={false}
      toolbar={
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t("templates.search")}
          />
          <ChipRow>
            <RegionChips value={region} onChange={setRegion} />
          </ChipRow>
        </>
      }
    >
      <QueryState
        query={{
          data: templatesQuery.data && exercisesQuery.data,
          isError: templatesQuery.isError || exercisesQuery.isError,
          refetch,
        }}
        skeleton={
          <>
            <Skeleton width={150} height={14} />
            <Skeleton height={190} radius={Radius.card} />
            <Skeleton height={190} radius={Radius.card} />
          </>
        }
        padded
      >
        {(exercises) => (
          <SectionList
            {...listProps}
            ItemSeparatorComponent={CardSeparator}
            renderSectionFooter={() => <CardSeparator />}
            sections={sections}
            stickySectionHeadersEnabled={false}
            keyExtractor={(template) => template.id}
            renderSectionHeader={({ section }) => (
              <SectionLabel style={styles.sectionLabel}>{section.title}</SectionLabel>
            )}
            renderItem={({ item }) => (
              <TemplateCard
                template={item}
                exercises={exercises}
                onSelect={() => startFromTemplate(item, exercises)}
                onDelete={() => setTemplateToDelete(item)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                illustration="search"
                title={t("templates.noMatches")}
                action={{
                  label: t("templates.showAll"),
                  variant: "outline",
                  onPress: clearFilters,
                }}
              />
            }
            initialNumToRender={6}
            windowSize={5}
          />
        )}
      </QueryState>
      {templateToDelete && (
        <ConfirmSheet
          visible
          title={t("templates.deleteTitle", { name: templateToDelete.name })}
          message={t("templates.deleteMessage")}
          confirmLabel={t("common:actions.delete")}
          destructive
          busy={deleteMutation.isPending}
          error={deleteMutation.error ? getErrorMessage(deleteMutation.error) : undefined}
          onConfirm={() =>
            deleteMutation.mutate(templateToDelete.id, { onSuccess: closeDeleteSheet })
          }
          onCancel={closeDeleteSheet}
        />
      )}
    </ScreenOverlay>
  );
}

const styles = StyleSheet.create({
  sectionLabel: { paddingBottom: Spacing.md },
});
