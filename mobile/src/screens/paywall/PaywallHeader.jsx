import { useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatCount, joinDetails } from '../../lib/format';
import { goBack, GradientHeader, IconButton, IconTile, spacing, Text } from '../../ui';

const MIN_WINDOW_HEIGHT_FOR_ICON = 720;

const SUBSCRIPTION_HEADER = {
  tileProps: { icon: Sparkles },
  title: 'Study without limits',
  subtitle: 'One subscription for every course you take',
};
const KEY_HEADER = {
  tileProps: { icon: KeyRound, tone: 'officialKey' },
  title: 'See how it was marked',
  subtitle: 'Official key supplied by the university',
};

function formatKeySubtitle({ material: { course, sessionYear }, pageCount }) {
  return joinDetails(
    `Official key for ${course.code}, ${sessionYear}`,
    formatCount(pageCount, 'page'),
  );
}

/** The route selects the title, so that it does not change when `answerKey` loads. */
export function PaywallHeader({ answerKey }) {
  const { answerKeyId } = useLocalSearchParams();
  const { tileProps, title, subtitle } = answerKeyId ? KEY_HEADER : SUBSCRIPTION_HEADER;
  const hasIcon = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ICON;
  return (
    <GradientHeader overlap={32} style={styles.header}>
      <IconButton icon={X} label="Close" color="onGradient" onPress={goBack} style={styles.close} />
      {hasIcon && <IconTile {...tileProps} size={52} />}
      <View>
        <Text variant="greeting" color="onGradient" role="heading">
          {title}
        </Text>
        <Text variant="small" color="onGradientMuted">
          {answerKey ? formatKeySubtitle(answerKey) : subtitle}
        </Text>
      </View>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.xs },
  close: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginBottom: -spacing.sm },
});
