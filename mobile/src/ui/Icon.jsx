import { View } from 'react-native';

import { useTheme } from './theme';

/** `icon` is a Lucide component, and `color` is a key of the theme's colours. */
export function Icon({ icon: LucideIcon, size = 20, color = 'muted', isFilled = false }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <LucideIcon size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}

export function IconTile({ icon, tone = 'primary', size = 40 }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      <Icon icon={icon} size={size / 2} color={tone} />
    </View>
  );
}
