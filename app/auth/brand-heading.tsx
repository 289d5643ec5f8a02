import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

/** `isCompact` puts the mark beside the name, which leaves a short screen room for every button. */
export function BrandHeading({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const markSize = isCompact ? 40 : 76;
  return (
    <View className={isCompact ? 'gap-1.5 pb-1' : 'gap-2 pb-5'}>
      <View
        className={
          isCompact ? 'flex-row items-center justify-center gap-2.5' : 'items-center gap-3'
        }
      >
        <Image
          aria-hidden
          alt=""
          source={require('@/assets/brand/icon.png')}
          style={{ width: markSize, height: markSize, borderRadius: markSize / 4 }}
        />
        <Text role="heading" variant="title">
          Heftwell
        </Text>
      </View>
      <Text color="secondary" className="text-center">
        {t('auth.tagline')}
      </Text>
    </View>
  );
}
