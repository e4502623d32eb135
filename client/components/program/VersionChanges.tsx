import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Program } from "../../api/generated";
import { Spacing } from "../../constants/theme";
import { listVersionChanges } from "../../lib/programHistory";
import { Text } from "../Text";
import { IconLine } from "./IconLine";

const CHANGE_ICONS = {
  added: { icon: "plus", color: "accent" },
  removed: { icon: "minus", color: "danger" },
  changed: { icon: "edit-2", color: "textSubtle" },
} as const;

interface VersionChangesProps {
  program: Program;
  /** Undefined for a first version. */
  previous: Program | undefined;
}

export function VersionChanges({ program, previous }: VersionChangesProps): ReactElement {
  const { t } = useTranslation("patients");
  const changes = listVersionChanges(program, previous);

  return (
    <View style={styles.list}>
      {changes.length === 0 && <Text variant="secondary">{t("versions.unchanged")}</Text>}
      {changes.map(({ kind, text }, index) => (
        <IconLine key={index} {...CHANGE_ICONS[kind]}>
          <Text variant="secondary" color="text">
            {text}
          </Text>
        </IconLine>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: Spacing.xs },
});
