import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { renderScreenLayout } from './CrashScreen';
import { TabBar, TABS } from './TabBar';
import { useAppStore } from '../../context';
import { createStylesHook } from '../../ui';

export function TabsLayout() {
  const styles = useStyles();
  const hasSeenWelcome = useAppStore('prefs', (state) => state.hasSeenWelcome);
  if (!hasSeenWelcome) {
    return <Redirect href="/welcome" />;
  }
  return (
    <View style={styles.frame}>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
        tabBar={({ state, navigation }) => (
          <TabBar activeName={state.routes[state.index].name} onSelect={navigation.navigate} />
        )}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
}));
