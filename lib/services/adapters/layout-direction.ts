import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection } from '../layout-direction';
import type { PreferenceStore } from '../preference-store';

const PENDING_DIRECTION_KEY = 'device.pendingLayoutDirection';

export function createNativeLayoutDirection(preferenceStore: PreferenceStore): LayoutDirection {
  return {
    async apply(direction) {
      const isRtl = direction === 'rtl';
      I18nManager.allowRTL(isRtl);
      I18nManager.forceRTL(isRtl);
      if (I18nManager.isRTL === isRtl) return preferenceStore.removeItem(PENDING_DIRECTION_KEY);

      // Expo Go resets both flags on every load, so a second attempt would reload forever.
      if ((await preferenceStore.getItem(PENDING_DIRECTION_KEY)) === direction) return;
      await preferenceStore.setItem(PENDING_DIRECTION_KEY, direction);
      await reloadAppAsync('Layout direction changed');
    },
  };
}
