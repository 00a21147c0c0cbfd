import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../context';
import { useUniversity } from '../queries/university';
import { Avatar, layoutStyles, Row, spacing, Text, TopBarSurface, Touchable } from '../ui';

function ProfileButton({ isOnGradient }) {
  const user = useCurrentUser();
  return (
    <Touchable aria-label="Profile" onPress={() => router.navigate('/profile')}>
      <Avatar name={user?.displayName} size={44} isOnGradient={isOnGradient} />
    </Touchable>
  );
}

/** The university's name above `title`, beside the avatar that opens Profile. */
export function TabTitle({ title, variant = 'title', isOnGradient = false, style }) {
  const university = useUniversity().data;
  return (
    <Row gap="md" style={style}>
      <View style={layoutStyles.fill}>
        <Text variant="small" color={isOnGradient ? 'onGradientMuted' : 'muted'} numberOfLines={1}>
          {university?.name ?? 'Pastwise'}
        </Text>
        <Text
          variant={variant}
          role="heading"
          color={isOnGradient ? 'onGradient' : 'heading'}
          numberOfLines={2}
        >
          {title}
        </Text>
      </View>
      <ProfileButton isOnGradient={isOnGradient} />
    </Row>
  );
}

/** The top bar of a tab. `children` go below the title. */
export function TabHeader({ title, children }) {
  return (
    <TopBarSurface>
      <TabTitle title={title} style={styles.title} />
      {children}
    </TopBarSurface>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
