import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { Radius, Spacing } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextInput } from "./TextInput";

interface SearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  placeholder: string;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  accessibilityLabel,
  style,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation("common");
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" color="textSubtle" />
      <TextInput
        role="searchbox"
        accessibilityLabel={accessibilityLabel ?? inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon="x"
          iconSize={18}
          accessibilityLabel={t("controls.clearSearch")}
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: Spacing.lg,
    paddingRight: Spacing.xs,
    borderRadius: Radius.pill,
    backgroundColor: colors.controlFill,
  },
  input: { minHeight: 48, paddingLeft: 10, fontSize: 16 },
}));
