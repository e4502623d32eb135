import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Exercise } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { ButtonRow } from "../../../components/ButtonRow";
import { Card } from "../../../components/Card";
import { DemoCard } from "../../../components/exercises/DemoCard";
import { MediaThumbnail } from "../../../components/figure/MediaThumbnail";
import { SectionLabel } from "../../../components/SectionLabel";
import { Text } from "../../../components/Text";
import { FIGURE_ASPECT_RATIO, MEDIA_LIMITS_MIB } from "../../../constants/exercises";
import { Radius } from "../../../constants/theme";
import { createThemedStyles } from "../../../hooks/createThemedStyles";
import { UploadStatus } from "./UploadStatus";
import type { MediaUpload } from "./useMediaUpload";

interface MediaFieldProps {
  upload: MediaUpload;
  /** The exercise that is edited or copied. Its figure shows until there is media. */
  source: Exercise | undefined;
}

export function MediaField({ upload, source }: MediaFieldProps): ReactElement {
  const { t } = useTranslation(["library", "common"]);
  const styles = useStyles();
  const { media, state } = upload;

  return (
    <Card>
      <SectionLabel>{t("media.title")}</SectionLabel>
      {media && (
        <View
          role="img"
          accessible
          aria-label={t(`media.attached.${media.mediaType}`)}
          style={styles.preview}
        >
          <MediaThumbnail media={media} />
        </View>
      )}
      {!media && source?.figureId && (
        <>
          <DemoCard exercise={{ ...source, mediaId: null }} />
          <Text variant="secondary">{t("media.keepsFigure")}</Text>
        </>
      )}
      <UploadStatus upload={upload} />
      {state.status === "uploading" ? null : media ? (
        <ButtonRow>
          <Button
            label={t("media.replace")}
            accessibilityLabel={t("media.replaceLabel")}
            variant="tonal"
            size="compact"
            onPress={() => void upload.pick()}
          />
          <Button
            label={t("common:actions.remove")}
            accessibilityLabel={t("media.removeLabel")}
            variant="outline"
            size="compact"
            onPress={upload.remove}
          />
        </ButtonRow>
      ) : (
        <Button
          label={t("media.choose")}
          icon="image"
          variant="tonal"
          onPress={() => void upload.pick()}
        />
      )}
      <Text variant="secondary">{t("media.hint", MEDIA_LIMITS_MIB)}</Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    width: "100%",
    aspectRatio: FIGURE_ASPECT_RATIO,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: Radius.md,
    backgroundColor: colors.surfaceRecessed,
  },
}));
