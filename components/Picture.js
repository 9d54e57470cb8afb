import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../constants/theme';
import { useImageSource } from '../hooks/useImageSource';
import { useIsOnline } from '../hooks/useIsOnline';

const FADE_DURATION_MS = 150;

/**
 * An image that is cached on disk. `image` is `{ mediaKey }` for the user's stored images,
 * `{ path }` for public images on the API server, `{ fileName }` for the draft's photo or
 * `{ asset }` for a bundled image. Its optional `placeholder` is a smaller image to show meanwhile.
 * The picture is decorative unless it has a `label`.
 */
export function Picture({ image, label, style, onError, ...imageProps }) {
  const source = useImageSource(image);
  const placeholderSource = useImageSource(image.placeholder ?? image);
  const isOnline = useIsOnline();
  const [hasFailedOffline, setHasFailedOffline] = useState(false);

  function handleError(event) {
    if (!isOnline) setHasFailedOffline(true);
    onError?.(event);
  }

  return (
    <Image
      // expo-image does not retry, so reconnecting mounts a failed image again.
      key={hasFailedOffline && isOnline}
      onError={handleError}
      source={source}
      placeholder={image.placeholder && placeholderSource}
      placeholderContentFit="cover"
      accessible={Boolean(label)}
      accessibilityLabel={label}
      cachePolicy="memory-disk"
      draggable={false}
      transition={FADE_DURATION_MS}
      style={[styles.picture, style]}
      {...imageProps}
    />
  );
}

const styles = StyleSheet.create({
  picture: { backgroundColor: colors.surfaceMuted }
});
