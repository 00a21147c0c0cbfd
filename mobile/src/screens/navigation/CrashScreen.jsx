import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import { View } from 'react-native';

import { Button, createStylesHook, EmptyState, goBack, ScrollArea } from '../../ui';

/** `retry` is the name of expo-router's error boundary prop. */
export function CrashScreen({ retry, children }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ScrollArea>
        <EmptyState
          icon={CircleAlert}
          tone="error"
          title="Something went wrong"
          message="This screen stopped working. Your downloads and notes are safe."
        >
          <Button label="Try again" onPress={retry} />
          {children}
        </EmptyState>
      </ScrollArea>
    </View>
  );
}

/** Catches a render error in one screen, so that the tab bar and Back keep working. */
class ScreenErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <CrashScreen retry={() => this.setState({ hasError: false })}>
        <Button label="Go back" variant="text" onPress={goBack} />
      </CrashScreen>
    );
  }
}

/** The `screenLayout` of a navigator. */
export function renderScreenLayout({ children }) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
