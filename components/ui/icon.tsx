import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useIsRightToLeft } from '@/hooks/use-preferences';

import { usePalette, type ColorName } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const DIRECTIONAL_ICONS: ReadonlySet<IconName> = new Set([
  'chevron-left',
  'chevron-right',
  'arrow-left',
  'arrow-right',
  'calendar-arrow-left',
  'skip-previous',
  'skip-next',
  'undo',
  'logout',
  'send',
]);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon: its control carries the label. Directional icons mirror with the layout. */
export function Icon({ name, size = 22, color = 'secondary' }: IconProps) {
  const palette = usePalette();
  const isMirrored = useIsRightToLeft() && DIRECTIONAL_ICONS.has(name);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={palette[color]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
