import InfinityIcon from 'lucide-react-native/icons/infinity';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { useIsOnline } from '../../context';
import { isConnectionError } from '../../lib/errors';
import { formatCount, joinDetails } from '../../lib/format';
import { Icon, layoutStyles, ProgressRing, Row, Text } from '../../ui';

function describeQuota({ data: usage, error }, isOnline) {
  if (!isOnline || isConnectionError(error)) {
    return {
      icon: WifiOff,
      title: "You're offline",
      subtitle: 'Your downloads and notes still open',
    };
  }
  if (error) {
    return {
      icon: WifiOff,
      title: "Today's reads didn't load",
      subtitle: 'Pull down to try again',
    };
  }
  if (!usage) {
    return { title: "Checking today's free reads", subtitle: 'They reset at midnight' };
  }
  if (usage.remainingOpens === null) {
    return {
      icon: InfinityIcon,
      fraction: 1,
      title: 'No daily limits',
      subtitle: 'Pastwise Plus · read and download freely',
    };
  }
  return {
    count: usage.remainingOpens,
    fraction: usage.remainingOpens / usage.openLimit,
    title: `${usage.remainingOpens} of ${usage.openLimit} free reads left`,
    subtitle: joinDetails(
      `${formatCount(usage.remainingDownloads, 'download')} left`,
      'resets at midnight',
    ),
  };
}

export function QuotaSummary({ query }) {
  const { icon, count, fraction = 0, title, subtitle } = describeQuota(query, useIsOnline());
  return (
    <Row gap="md">
      <ProgressRing fraction={fraction}>
        {icon ? (
          <Icon icon={icon} size={22} color="onGradient" />
        ) : (
          <Text variant="title" color="onGradient" allowFontScaling={false}>
            {count}
          </Text>
        )}
      </ProgressRing>
      <View style={layoutStyles.fill}>
        <Text variant="bodyStrong" color="onGradient">
          {title}
        </Text>
        <Text variant="small" color="onGradientMuted">
          {subtitle}
        </Text>
      </View>
    </Row>
  );
}
