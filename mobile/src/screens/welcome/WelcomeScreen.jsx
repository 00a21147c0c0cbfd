import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';

import { Logo } from '../../components/Logo';
import { useUniversity } from '../../queries/university';
import {
  Button,
  Column,
  GradientHeader,
  IconTile,
  ListRow,
  RowCard,
  Screen,
  ScreenFooter,
  ScrollArea,
  StatusBarBackground,
  Text,
} from '../../ui';

export function WelcomeScreen() {
  const university = useUniversity().data;
  return (
    <Screen statusBarStyle="light">
      <StatusBarBackground />
      <ScrollArea>
        <GradientHeader overlap={48} style={styles.header}>
          <Logo />
          <Column gap="xs">
            <Text variant="display" role="heading" color="onGradient">
              Pastwise
            </Text>
            <Text color="onGradientMuted">Past questions and notes, with or without data.</Text>
          </Column>
          {university && (
            <Column>
              <Text variant="bodyStrong" color="onGradient">
                {university.name}
              </Text>
              <Text variant="small" color="onGradientMuted">
                Formerly {university.formerName}
              </Text>
            </Column>
          )}
        </GradientHeader>
        <RowCard>
          <ListRow
            leading={<IconTile icon={ScanSearch} />}
            title="Find any paper"
            subtitle="By course, or by the words inside it"
          />
          <ListRow
            leading={<IconTile icon={WifiOff} />}
            title="Read offline"
            subtitle="Small downloads that stay on your phone"
          />
          <ListRow
            leading={<IconTile icon={KeyRound} tone="officialKey" />}
            title="Check your answers"
            subtitle="Unlock official keys and read side by side"
          />
        </RowCard>
      </ScrollArea>
      <ScreenFooter>
        <Button
          label="Start browsing"
          size="large"
          onPress={() => router.navigate('/welcome/studies')}
        />
        <Button
          label="Sign in"
          variant="outlined"
          onPress={() => router.navigate('/sign-in?reason=welcome')}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { flexGrow: 1, justifyContent: 'flex-end' } });
