import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import {
  getThumbnailFile,
  useMediaFileQuery,
  useVideoPosterQuery,
  type ExerciseMedia,
  type MediaFile,
} from "../../api/media";
import { Radius, Spacing } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/createThemedStyles";
import { Icon } from "../Icon";

/** Covers its parent, which centres the icon that shows until the picture has loaded. */
export function MediaThumbnail({ media }: { media: ExerciseMedia }): ReactElement {
  const thumbnailFile = getThumbnailFile(media);
  return thumbnailFile ? <PhotoThumbnail file={thumbnailFile} /> : <VideoPoster media={media} />;
}

function PhotoThumbnail({ file }: { file: MediaFile }): ReactElement {
  const { data: uri } = useMediaFileQuery(file);
  return uri ? (
    <Image
      source={uri}
      accessibilityLabel=""
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  ) : (
    <Icon name="image" size={24} color="textSubtle" />
  );
}

function VideoPoster({ media }: { media: ExerciseMedia }): ReactElement {
  const styles = useStyles();
  const { data: poster } = useVideoPosterQuery(media);
  return (
    <>
      {poster && <Image source={poster} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
      <View style={styles.playBadge}>
        <Icon name="play" size={16} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  playBadge: {
    padding: Spacing.sm,
    borderRadius: Radius.pill,
    backgroundColor: colors.surfaceTop,
  },
}));
