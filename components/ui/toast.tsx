import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { mergeClassNames } from './class-names';
import { Icon } from './icon';
import { Text } from './text';
import { usePalette } from './theme';

type ToastType = 'success' | 'error';

const VISIBILITY_MS: Record<ToastType, number> = { success: 2500, error: 6000 };

export function showToast(message: string, type: ToastType = 'success') {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type], swipeable: false });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastView({ type, message }: { type: ToastType; message: string | undefined }) {
  const palette = usePalette();
  if (!message) return null;
  return (
    <View
      role="status"
      style={{ boxShadow: `0 6px 20px ${palette.scrim}59` }}
      className={mergeClassNames(
        'mx-[68px] flex-row items-center gap-2 rounded-button border border-border-strong bg-raised px-3.5 py-3',
        type === 'error' && 'border-error',
      )}
    >
      <Icon name={type === 'success' ? 'check-circle' : 'alert-circle'} size={20} color={type} />
      <Text variant="control" className="shrink">
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastView type="success" message={text1} />,
  error: ({ text1 }) => <ToastView type="error" message={text1} />,
};

/** Draws toasts between the header's buttons, and lets touches through. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <View className="absolute inset-0" pointerEvents="none">
      <Toast config={TOAST_CONFIG} topOffset={insets.top + 12} />
    </View>
  );
}
