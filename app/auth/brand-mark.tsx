import { Image } from 'expo-image';

export function BrandMark({ size }: { size: number }) {
  return (
    <Image
      aria-hidden
      alt=""
      source={require('@/assets/brand/icon.png')}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
