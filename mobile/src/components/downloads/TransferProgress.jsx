import { formatBytes } from '../../lib/format';
import { useTransferPercent } from '../../queries/transfers';
import { Column, layoutStyles, ProgressBar, Row, Text } from '../../ui';

export function TransferredAmount({ document }) {
  const percent = useTransferPercent(document.fileKey);
  return <Text variant="small">{`${percent}% of ${formatBytes(document.sizeBytes)}`}</Text>;
}

export function TransferProgress({ label, document }) {
  const percent = useTransferPercent(document.fileKey);
  return (
    <Column gap="xs">
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="smallStrong" style={layoutStyles.shrink}>
          {label}
        </Text>
        <TransferredAmount document={document} />
      </Row>
      <ProgressBar label={label} fraction={percent / 100} />
    </Column>
  );
}
