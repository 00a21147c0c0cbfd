import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import { StyleSheet } from 'react-native';

import { StatusBadge } from '../../components/documents/DocumentBadges';
import { DocumentRow } from '../../components/documents/DocumentRow';
import { formatAge } from '../../lib/dates';
import { getReaderHref } from '../../lib/routes';
import { getResendHref, getUploadKind } from '../../lib/uploads';
import { Badge, Banner, Button, Column, Row, RowCard, spacing, Text } from '../../ui';

function RejectionDetails({ upload }) {
  const resendHref = getResendHref(upload);
  return (
    <Column gap="sm" style={styles.rejectionDetails}>
      {Boolean(upload.rejectReason) && <Banner tone="error" text={upload.rejectReason} />}
      {resendHref && (
        <Button
          label="Correct and resend"
          variant="outlined"
          size="small"
          onPress={() => router.navigate(resendHref)}
        />
      )}
    </Column>
  );
}

/** An item of `GET /me/uploads`. */
export function UploadCard({ upload }) {
  const kind = getUploadKind(upload);
  // The summary of a key holds the course and session of its material.
  const document = { ...upload, kind, material: upload };
  const href = kind === 'material' ? `/materials/${upload.id}` : getReaderHref(document);
  return (
    <RowCard>
      <Column>
        <DocumentRow document={document} onPress={() => router.navigate(href)}>
          <Row gap="sm" isWrapping>
            {upload.isTakenDown ? (
              <Badge label="Taken down" tone="error" icon={Ban} />
            ) : (
              <StatusBadge status={upload.status} />
            )}
            <Text variant="small">{`Sent ${formatAge(upload.createdAt)}`}</Text>
          </Row>
        </DocumentRow>
        {upload.status === 'rejected' && <RejectionDetails upload={upload} />}
      </Column>
    </RowCard>
  );
}

const styles = StyleSheet.create({ rejectionDetails: { paddingBottom: spacing.md } });
