import { router } from 'expo-router';
import { View } from 'react-native';

import { useHasCompleteAccount } from '../../context';
import { Avatar, Banner, Button, Card, layoutStyles, LinkButton, Row, Text } from '../../ui';

/** `user` is null for a guest. */
export function AccountCard({ user }) {
  const hasCompleteAccount = useHasCompleteAccount();
  return (
    <Card>
      <Row gap="md">
        <Avatar name={user?.displayName} size={56} />
        <View style={layoutStyles.fill}>
          <Text variant="heading">
            {user ? (user.displayName ?? 'Almost there') : "You're a guest"}
          </Text>
          <Text variant="small" numberOfLines={user ? 1 : undefined} ellipsizeMode="middle">
            {user?.email ?? 'Sign in to upload, ask for materials and unlock official keys.'}
          </Text>
        </View>
        {hasCompleteAccount && (
          <LinkButton
            label="Edit"
            aria-label="Edit profile"
            onPress={() => router.navigate('/profile/edit')}
          />
        )}
      </Row>
      {!hasCompleteAccount && (
        <Button
          label={user ? 'Finish signing up' : 'Sign in'}
          onPress={() => router.navigate('/sign-in')}
        />
      )}
      {user?.isSuspended && (
        <Banner text="A moderator has suspended this account. You can still read, but you can't post. Contact support to appeal." />
      )}
    </Card>
  );
}
