import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useRef } from 'react';

import { getPaywallHref } from '../../lib/routes';
import { useUsage } from '../../queries/usage';
import { Button, EmptyState, Sheet, Text } from '../../ui';

const LIMIT_MESSAGE =
  'More at midnight. Your downloads still open offline. Pastwise Plus has no daily limits and includes every official key.';
const OFFER_LABEL = 'Get Pastwise Plus';

function formatLimitTitle(limit, noun) {
  return `You've used today's ${limit ? `${limit} ` : ''}free ${noun}`;
}

function openPaywall() {
  router.navigate(getPaywallHref('subscription'));
}

/** Replaces a material after `open_limit_reached`. */
export function OpenLimitPrompt({ isCompact, onQuotaReset }) {
  const { openLimit, resetsAt } = useUsage().data ?? {};
  const initialResetsAtRef = useRef(null);
  const title = formatLimitTitle(openLimit, 'reads');

  useEffect(() => {
    initialResetsAtRef.current ??= resetsAt;
    if (resetsAt !== initialResetsAtRef.current) {
      onQuotaReset();
    }
  }, [resetsAt, onQuotaReset]);

  return (
    <EmptyState icon={Hourglass} title={title} message={LIMIT_MESSAGE} isCompact={isCompact}>
      <Button label={OFFER_LABEL} onPress={openPaywall} />
    </EmptyState>
  );
}

export function DownloadLimitSheet({ onClose }) {
  return (
    <Sheet
      title={formatLimitTitle(useUsage().data?.downloadLimit, 'downloads')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={OFFER_LABEL}
            onPress={() => {
              onClose();
              openPaywall();
            }}
          />
          <Button label="Not now" variant="text" onPress={onClose} />
        </>
      }
    >
      <Text>{LIMIT_MESSAGE}</Text>
    </Sheet>
  );
}
