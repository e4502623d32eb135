import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Role } from "../../api/generated";
import { OptionCard } from "../../components/OptionCard";
import { Spacing } from "../../constants/theme";

const ROLE_OPTIONS = [
  { role: "patient", icon: "activity" },
  { role: "clinician", icon: "clipboard" },
] as const;

interface RoleFieldProps {
  value: Role | undefined;
  onChange: (role: Role) => void;
}

export function RoleField({ value, onChange }: RoleFieldProps): ReactElement {
  const { t } = useTranslation("auth");
  return (
    <View role="radiogroup" accessibilityLabel={t("signUp.roleLabel")} style={styles.options}>
      {ROLE_OPTIONS.map(({ role, icon }) => (
        <OptionCard
          key={role}
          icon={icon}
          title={t(`signUp.roles.${role}.title`)}
          description={t(`signUp.roles.${role}.description`)}
          selected={value === role}
          onPress={() => onChange(role)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: Spacing.sm } });
