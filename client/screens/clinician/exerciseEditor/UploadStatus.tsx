import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { getErrorMessage } from "../../../api/errorMessages";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { ProgressBar } from "../../../components/ProgressBar";
import { Text } from "../../../components/Text";
import { MEDIA_LIMITS_MIB } from "../../../constants/exercises";
import { isTransientError } from "../../../lib/apiError";
import type { MediaUpload } from "./useMediaUpload";

export function UploadStatus({ upload }: { upload: MediaUpload }): ReactElement | null {
  const { t } = useTranslation(["library", "common"]);
  const { state } = upload;

  switch (state.status) {
    case "idle":
      return null;
    case "uploading":
      return (
        <>
          <Text variant="bodyStrong">
            {t("media.uploading", { percent: Math.floor(state.progress * 100) })}
          </Text>
          <ProgressBar progress={state.progress} accessibilityLabel={t("media.uploadProgress")} />
          <Button
            label={t("media.cancel")}
            variant="outline"
            size="compact"
            onPress={upload.cancel}
          />
        </>
      );
    case "permissionDenied":
      return (
        <Banner
          tone="danger"
          icon="lock"
          message={t("media.denied")}
          action={{ label: t("media.openSettings"), onPress: () => void Linking.openSettings() }}
        />
      );
    case "unreadable":
      return <Banner tone="danger" message={t("media.pickFailed")} />;
    case "tooLarge":
      return (
        <Banner
          tone="danger"
          message={t(`media.tooLarge.${state.mediaType}`, {
            size: state.sizeMib,
            limit: MEDIA_LIMITS_MIB[state.mediaType],
          })}
        />
      );
    case "failed":
      return (
        <Banner
          tone="danger"
          message={getErrorMessage(state.error, t("media.failed"))}
          action={
            isTransientError(state.error)
              ? { label: t("common:actions.retry"), onPress: () => void upload.upload(state.file) }
              : undefined
          }
        />
      );
  }
}
