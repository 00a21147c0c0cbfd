import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Logo } from '../../components/Logo';
import {
  Column,
  createStylesHook,
  goBack,
  GradientHeader,
  IconButton,
  radii,
  Row,
  ScreenFooter,
  ScrollArea,
  shadows,
  spacing,
  Text,
} from '../../ui';

/** `actions` sit in a footer, so that they stay above the keyboard. */
export function StepLayout({ title, description, actions, children }) {
  const styles = useStyles();
  return (
    <>
      <ScrollArea>
        <GradientHeader overlap={56}>
          <IconButton
            icon={X}
            label="Close"
            color="onGradient"
            onPress={goBack}
            style={styles.closeButton}
          />
          <Row gap="md">
            <Logo size={48} />
            <Text variant="display" color="onGradient">
              Pastwise
            </Text>
          </Row>
        </GradientHeader>
        <View style={styles.panel}>
          <Column gap="xs">
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text color="muted">{description}</Text>
          </Column>
          {children}
        </View>
      </ScrollArea>
      <ScreenFooter>{actions}</ScreenFooter>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  closeButton: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginVertical: -spacing.sm },
  panel: {
    gap: spacing.lg,
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
