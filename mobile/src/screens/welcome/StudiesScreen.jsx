import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useState } from 'react';

import { StudyFields } from '../../components/forms/StudyFields';
import { useDependencies } from '../../context';
import {
  Button,
  Column,
  goHome,
  IconTile,
  Screen,
  ScreenFooter,
  ScrollArea,
  Text,
  TopBar,
} from '../../ui';

export function StudiesScreen() {
  const { prefs } = useDependencies().stores;
  const [studies, setStudies] = useState({ faculty: null, level: null });

  async function finishWelcome(changes) {
    prefs.getState().updatePrefs({ ...changes, hasSeenWelcome: true });
    await Promise.allSettled([prefs.flushStore()]);
    goHome();
  }

  return (
    <Screen>
      <TopBar title="Your studies" />
      <ScrollArea gap="lg">
        <IconTile icon={GraduationCap} size={56} />
        <Column gap="xs">
          <Text variant="title" role="heading">
            What are you studying?
          </Text>
          <Text color="muted">
            Home will show what your coursemates are reading. You can change this in your profile.
          </Text>
        </Column>
        <StudyFields value={studies} onChange={setStudies} />
      </ScrollArea>
      <ScreenFooter>
        <Button label="Continue" size="large" onPress={() => finishWelcome(studies)} />
        <Button label="Skip for now" variant="text" onPress={() => finishWelcome({})} />
      </ScreenFooter>
    </Screen>
  );
}
