import type { PhotoSize } from '@wagabout/contract';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useSession } from '@/hooks/app/use-session';
import { usePalette } from '@/theme/palette';

interface Props extends Pick<ImageProps, 'style' | 'contentFit'> {
  photoKey: string;
  size?: PhotoSize;
  /** What a screen reader says. Leave it out when words beside the photo say the same. */
  label?: string;
}

/** A photo from the server, which serves them only to signed-in owners. */
export function Photo({ photoKey, size = 'thumb', label, style, contentFit }: Props): ReactNode {
  const { api } = useSession();
  const palette = usePalette();
  return (
    <Image
      source={api.photoSource(photoKey, size)}
      recyclingKey={photoKey}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      accessible={label !== undefined}
      accessibilityLabel={label}
      style={[{ backgroundColor: palette.fill }, style]}
    />
  );
}
