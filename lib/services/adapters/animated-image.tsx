import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { AnimatedImageProps } from '../animated-image';

export function ExpoAnimatedImage({ uri, isPlaying, onError }: AnimatedImageProps) {
  const imageRef = useRef<Image>(null);
  const wasPlayingRef = useRef(isPlaying);

  // `autoplay` applies only when the image loads. These calls hold and resume the current frame.
  useEffect(() => {
    if (wasPlayingRef.current === isPlaying) return;
    wasPlayingRef.current = isPlaying;
    void (isPlaying ? imageRef.current?.startAnimating() : imageRef.current?.stopAnimating());
  }, [isPlaying]);

  return (
    <Image
      ref={imageRef}
      source={{ uri }}
      autoplay={isPlaying}
      // Apple's decoder can play an animated WebP at the wrong speed.
      useAppleWebpCodec={false}
      contentFit="contain"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
