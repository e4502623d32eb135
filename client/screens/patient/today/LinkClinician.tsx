import { zodResolver } from "@hookform/resolvers/zod";
import type { ComponentProps, ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { getErrorMessage } from "../../../api/errorMessages";
import { useRedeemInviteMutation } from "../../../api/links";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { FormTextField } from "../../../components/FormTextField";
import { Illustration } from "../../../components/Illustration";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { Title } from "../../../components/Title";
import { Fonts, Spacing } from "../../../constants/theme";
import { useHasLargeText } from "../../../hooks/useFontScale";
import { useToast } from "../../../hooks/useToast";
import { useIsCompact } from "../../../hooks/useIsCompact";
import { hasErrorCode } from "../../../lib/apiError";

const CODE_LENGTH = 6;

function normalizeCode(text: string): string {
  return text.replace(/[\s-]/g, "").toUpperCase();
}

/** Takes the place of Today while no clinician is linked, so the other tabs stay in reach. */
export function LinkClinician({
  children,
  ...screenProps
}: ComponentProps<typeof Screen>): ReactElement {
  const { t } = useTranslation("today");
  const showToast = useToast();
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const redeem = useRedeemInviteMutation();
  const schema = z.object({
    code: z.string().overwrite(normalizeCode).length(CODE_LENGTH, t("link.incomplete")),
  });
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: "" },
  });

  const submitCode = handleSubmit(async ({ code }) => {
    try {
      const { clinicianName } = await redeem.mutateAsync(code);
      showToast({ tone: "success", message: t("link.linked", { name: clinicianName }) });
    } catch (error) {
      const isInvalid = hasErrorCode(error, "invite_invalid");
      setError("code", { message: isInvalid ? t("link.invalid") : getErrorMessage(error) });
    }
  });

  return (
    <Screen {...screenProps}>
      {children}
      <View style={styles.heading}>
        {!isCompact && <Illustration name="link" width={176} />}
        <Title align="center">{t("link.title")}</Title>
        <Text color="textSubtle" align="center">
          {t("link.message")}
        </Text>
      </View>
      <Card>
        <FormTextField
          control={control}
          name="code"
          label={t("link.code")}
          placeholder={t("link.codePlaceholder")}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="done"
          style={[styles.code, hasLargeText && styles.smallCode]}
        />
        {isCompact ? (
          <Text variant="secondary">{t("link.consent")}</Text>
        ) : (
          <Banner icon="eye" message={t("link.consent")} />
        )}
        <Button
          label={t("link.submit")}
          variant="accent"
          busy={redeem.isPending}
          onPress={submitCode}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: Spacing.xs, paddingBottom: Spacing.xs },
  code: {
    minHeight: 64,
    fontFamily: Fonts.mono,
    fontSize: 32,
    letterSpacing: 6,
    textAlign: "center",
  },
  // At 200%, all six characters still fit the field on a 320-point screen.
  smallCode: { fontSize: 22 },
});
