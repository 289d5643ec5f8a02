/** An animated WebP that fills its parent and keeps its aspect ratio. */
export interface AnimatedImageProps {
  uri: string;
  isPlaying: boolean;
  onError: () => void;
}
