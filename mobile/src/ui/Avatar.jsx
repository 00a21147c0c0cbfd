import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { getInitials } from '../lib/text';

/** Shows the initials of `name`, or a person icon without one. */
export function Avatar({ name, size = 40, isOnGradient = false }) {
  const { colors } = useTheme();
  const color = isOnGradient ? 'onGradient' : 'primary';
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size / 2,
        backgroundColor: isOnGradient ? colors.gradientOverlay : colors.primaryTint,
      }}
    >
      {name ? (
        <Text
          variant="bodyStrong"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size * 0.37, lineHeight: size * 0.55 }}
        >
          {getInitials(name)}
        </Text>
      ) : (
        <Icon icon={UserRound} size={size / 2} color={color} />
      )}
    </View>
  );
}
