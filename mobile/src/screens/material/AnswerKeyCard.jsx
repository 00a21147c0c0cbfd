import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { UnlockKeyButton } from '../../components/billing/UnlockKeyButton';
import { useSubscriptionCheck } from '../../components/billing/useSubscriptionCheck';
import { DownloadButton } from '../../components/downloads/DownloadButton';
import { formatCount, joinDetails } from '../../lib/format';
import { getReaderHref } from '../../lib/routes';
import { useIsSubscriber, useKeyAccess, useMaterialAnswerKey } from '../../queries/entitlements';
import { Button, Card, Icon, IconTile, InlineMessage, layoutStyles, Row, Text } from '../../ui';

function SubscriptionCheck() {
  const { message, errorText, buttonProps } = useSubscriptionCheck();
  return (
    <>
      <Text variant="small">{message}</Text>
      <InlineMessage text={errorText} />
      <Button {...buttonProps} variant="outlined" />
    </>
  );
}

export function AnswerKeyCard({ material }) {
  const answerKey = useMaterialAnswerKey(material);
  const access = useKeyAccess(answerKey?.id);
  const isSubscriber = useIsSubscriber();
  if (answerKey === null) {
    return null;
  }
  const document = { ...answerKey, kind: 'key', material };
  return (
    <Card role="group" aria-label="Official answer key">
      <Row gap="md">
        <IconTile icon={KeyRound} tone="officialKey" />
        <View style={layoutStyles.fill}>
          <Text variant="bodyStrong">Official answer key</Text>
          <Text variant="small">
            {joinDetails('Supplied by the university', formatCount(answerKey.pageCount, 'page'))}
          </Text>
        </View>
        {access !== 'granted' && <Icon icon={Lock} size={18} color="body" />}
        {isSubscriber && <DownloadButton document={document} />}
      </Row>
      {access === 'granted' && (
        <Button
          label="Read the key"
          variant="tinted"
          onPress={() => router.navigate(getReaderHref(document))}
        />
      )}
      {access === 'unverified' && <SubscriptionCheck />}
      {access === 'locked' && (
        <UnlockKeyButton
          answerKeyId={answerKey.id}
          productId={answerKey.productId}
          variant="outlined"
        />
      )}
    </Card>
  );
}
