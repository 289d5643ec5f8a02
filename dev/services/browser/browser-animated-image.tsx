import { useEffect, useEffectEvent, useRef } from 'react';

import { ExpoAnimatedImage } from '@/lib/services/adapters/animated-image';
import type { AnimatedImageProps } from '@/lib/services/animated-image';

const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
} as const;

function FirstFrame({ uri, onError }: AnimatedImageProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const image = new Image();
    image.onerror = () => reportError();
    image.onload = () => {
      const canvas = canvasRef.current;
      if (!canvas) return;
      canvas.width = image.width;
      canvas.height = image.height;
      canvas.getContext('2d')?.drawImage(image, 0, 0);
    };
    image.src = uri;
  }, [uri]);

  return <canvas ref={canvasRef} style={CANVAS_STYLE} />;
}

/** A browser cannot pause an animated image, so this draws its first frame instead. */
export function BrowserAnimatedImage(props: AnimatedImageProps) {
  return props.isPlaying ? <ExpoAnimatedImage {...props} /> : <FirstFrame {...props} />;
}
