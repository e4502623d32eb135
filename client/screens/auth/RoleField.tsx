import { useImperativeHandle, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { z } from "zod";

import { FieldError } from "../../components/FieldError";
import { OptionCard } from "../../components/OptionCard";
import { Spacing } from "../../constants/theme";
import type { signUpSchema } from "../../lib/accountSchemas";

const ROLE_OPTIONS = [
  { role: "patient", icon: "activity" },
  { role: "clinician", icon: "clipboard" },
] as const;

interface RoleFieldProps {
  control: Control<z.input<typeof signUpSchema>>;
  /** Called when the form focuses this field as its first invalid one. */
  onFocus: () => void;
}

export function RoleField({ control, onFocus }: RoleFieldProps): ReactElement {
  const { t } = useTranslation("auth");
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "role" });
  useImperativeHandle(ref, () => ({ focus: onFocus }));

  return (
    <View style={styles.column}>
      {/* Above the options, because large text pushes their end out of view. */}
      <FieldError message={fieldState.error?.message} />
      <View role="radiogroup" accessibilityLabel={t("signUp.roleLabel")} style={styles.column}>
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
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: Spacing.sm } });
