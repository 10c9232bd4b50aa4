import { useCallback, useState } from 'react';
import { Image, View, type ImageSourcePropType } from 'react-native';

interface PictureProps {
  source: ImageSourcePropType;
  className?: string;
}

// A bundled image brings its own size as a style, which would outrank a class.
const FILL = { width: '100%', height: '100%' } as const;

/** A 16:9 illustration of the words beside it. One that cannot load leaves no gap. */
export function Picture({ source, className = '' }: PictureProps) {
  const [hasFailed, setHasFailed] = useState(false);
  // The web's Image loads afresh whenever its handler changes.
  const onError = useCallback(() => setHasFailed(true), []);
  if (hasFailed) return null;
  return (
    <View aria-hidden className={`aspect-video w-full overflow-hidden bg-accent-wash ${className}`}>
      <Image source={source} style={FILL} onError={onError} accessibilityIgnoresInvertColors />
    </View>
  );
}
