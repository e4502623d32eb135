import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Radius, Spacing } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/createThemedStyles";
import { useQueue, useQueueSelector } from "../../hooks/useQueue";
import { getParentRecordId } from "../../lib/writes";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { ButtonRow } from "../ButtonRow";
import { ConfirmSheet } from "../ConfirmSheet";
import { RowGroup } from "../RowGroup";
import { WriteRow } from "./WriteRow";

/** Offers to retry or discard the writes that the server refused. Empty when there are none. */
export function RefusedWritesBanner(): ReactElement | null {
  const { t } = useTranslation(["sync", "common"]);
  const styles = useStyles();
  const queue = useQueue();
  const refused = useQueueSelector(({ items }) => items).filter(
    ({ status }) => status === "refused",
  );
  const [isReviewing, setIsReviewing] = useState(false);
  const retry = useMutation({ mutationFn: () => queue.retryRefused() });
  const discard = useMutation({
    mutationFn: () => queue.discardRefused(refused.map(({ sequence }) => sequence)),
    onSuccess: () => setIsReviewing(false),
  });
  if (refused.length === 0) return null;

  const count = new Set(refused.map(({ write }) => getParentRecordId(write))).size;
  return (
    <View style={styles.container}>
      <Banner
        tone="danger"
        title={t("common:saveFailed")}
        message={t("refused.message", { count })}
      />
      <View style={styles.actions}>
        <ButtonRow>
          <Button label={t("common:actions.retry")} size="compact" onPress={retry.mutate} />
          <Button
            label={t("refused.review")}
            variant="outline"
            size="compact"
            onPress={() => setIsReviewing(true)}
          />
        </ButtonRow>
      </View>
      <ConfirmSheet
        visible={isReviewing}
        title={t("refused.title")}
        message={t("refused.explanation")}
        confirmLabel={t("refused.discard")}
        cancelLabel={t("refused.keep")}
        destructive
        error={discard.isError ? t("common:saveFailed") : undefined}
        onConfirm={discard.mutate}
        onCancel={() => setIsReviewing(false)}
      >
        <RowGroup>
          {refused.map(({ sequence, write }) => (
            <WriteRow key={sequence} write={write} />
          ))}
        </RowGroup>
      </ConfirmSheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { borderRadius: Radius.md, backgroundColor: colors.dangerSurface },
  actions: { paddingHorizontal: Spacing.md, paddingBottom: Spacing.md },
}));
