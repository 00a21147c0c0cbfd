import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { StoreBillingWarning } from './StoreBillingWarning';
import { getErrorText } from '../../lib/errorText';
import { deleteAccount } from '../../operations/session';
import { useOperation } from '../../queries/useOperation';
import {
  Button,
  Card,
  Checkbox,
  goHome,
  Icon,
  InlineMessage,
  layoutStyles,
  Row,
  Screen,
  ScreenFooter,
  ScrollArea,
  SectionHeader,
  Text,
  TopBar,
} from '../../ui';

const DELETED_ITEMS = [
  'Your name, email address and profile',
  'Your requests and replies',
  "Uploads that haven't been approved",
  'Everything on this phone: downloads, notes, bookmarks and collections',
];
const KEPT_ITEMS = [
  'Your approved uploads and solutions, credited to “Former student”',
  'Your store purchases, which a new account can restore',
];

function ConsequenceList({ title, items, icon, iconColor }) {
  return (
    <Card>
      <SectionHeader title={title} />
      {items.map((item) => (
        <Row key={item} gap="md" style={styles.item}>
          <Icon icon={icon} color={iconColor} />
          <Text style={layoutStyles.fill}>{item}</Text>
        </Row>
      ))}
    </Card>
  );
}

export function DeleteAccountScreen() {
  const [isConfirmed, setIsConfirmed] = useState(false);
  const deletion = useOperation(deleteAccount, { onSuccess: () => goHome() });
  return (
    <Screen>
      <TopBar title="Delete account" />
      <ScrollArea>
        <StoreBillingWarning />
        <ConsequenceList title="What goes" items={DELETED_ITEMS} icon={X} iconColor="error" />
        <ConsequenceList title="What stays" items={KEPT_ITEMS} icon={Check} iconColor="success" />
      </ScrollArea>
      <ScreenFooter>
        <Checkbox
          label="I understand this can't be undone."
          isChecked={isConfirmed}
          onChange={setIsConfirmed}
        />
        <InlineMessage text={getErrorText(deletion.error)} />
        <Button
          label="Delete my account"
          variant="destructive"
          size="large"
          isDisabled={!isConfirmed}
          isBusy={deletion.isPending}
          onPress={deletion.mutate}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { alignItems: 'flex-start' } });
