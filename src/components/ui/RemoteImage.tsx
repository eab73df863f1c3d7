import { Image, type ImageProps } from 'expo-image';

import { durationsMs, useTheme } from '@/design';

interface RemoteImageProps extends Omit<ImageProps, 'source' | 'placeholder'> {
  url: string;
  thumbhash?: string | null;
  /** Leave undefined for an image that adjacent text already describes. */
  label?: string;
}

/** Returns `url` without its query string, which holds the expiring signature. */
export function getImageCacheKey(url: string): string {
  return url.replace(/\?.*$/, '');
}

export function RemoteImage({ url, thumbhash, label, style, ...props }: RemoteImageProps) {
  const { colors } = useTheme();
  const cacheKey = getImageCacheKey(url);
  return (
    <Image
      source={{ uri: url, cacheKey }}
      recyclingKey={cacheKey}
      placeholder={thumbhash ? { thumbhash } : undefined}
      placeholderContentFit={props.contentFit ?? 'cover'}
      transition={durationsMs.fast}
      accessible={label !== undefined}
      accessibilityLabel={label ?? ''}
      {...props}
      style={[{ backgroundColor: colors.neutralTint }, style]}
    />
  );
}
