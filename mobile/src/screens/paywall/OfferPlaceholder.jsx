import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { PaywallHeader } from './PaywallHeader';
import { PlusBenefits } from './PlusBenefits';
import { useIsOnline } from '../../context';
import { isBillingUnavailable } from '../../lib/billing';
import { getErrorText } from '../../lib/errorText';
import {
  Button,
  Card,
  goBack,
  IconTile,
  layoutStyles,
  Row,
  ScreenFooter,
  ScrollArea,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../ui';

function describeNotice({ isOnline, error, onRetry }) {
  const backButtonProps = { label: 'Keep reading for free', onPress: goBack };
  if (isBillingUnavailable(error)) {
    return {
      tileProps: { icon: Store },
      title: 'Not on sale yet',
      message: `${getErrorText(error)} Past questions, notes and student solutions are free to read.`,
      buttonProps: backButtonProps,
    };
  }
  if (!isOnline) {
    return {
      tileProps: { icon: WifiOff, tone: 'warning' },
      title: "You're offline",
      message: 'Connect to see prices, buy a key or subscribe. Your downloads still open.',
      buttonProps: backButtonProps,
    };
  }
  if (!error) {
    return null;
  }
  const isKeyRemoved = error.status === 404;
  return {
    tileProps: { icon: CircleAlert, tone: 'error' },
    title: isKeyRemoved ? 'No longer on sale' : "Prices didn't load",
    message: getErrorText(error),
    buttonProps: isKeyRemoved ? backButtonProps : { label: 'Try again', onPress: onRetry },
  };
}

function NoticeCard({ notice: { tileProps, title, message } }) {
  return (
    <Card>
      <Row gap="md">
        <IconTile {...tileProps} />
        <Text variant="heading" role="heading" style={layoutStyles.fill}>
          {title}
        </Text>
      </Row>
      <Text>{message}</Text>
    </Card>
  );
}

function PriceSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="45%" height={16} />
        <SkeletonBlock width="70%" />
      </Card>
    </Skeleton>
  );
}

/** The paywall while nothing can be bought: loading, offline, failed or with no store. */
export function OfferPlaceholder({ answerKey, error, onRetry }) {
  const notice = describeNotice({ isOnline: useIsOnline(), error, onRetry });
  return (
    <>
      <ScrollArea>
        <PaywallHeader answerKey={answerKey} />
        {notice ? <NoticeCard notice={notice} /> : <PriceSkeleton />}
        <Card>
          <SectionHeader title="What Pastwise Plus adds" />
          <PlusBenefits />
        </Card>
      </ScrollArea>
      {notice && (
        <ScreenFooter>
          <Button {...notice.buttonProps} size="large" />
        </ScreenFooter>
      )}
    </>
  );
}
