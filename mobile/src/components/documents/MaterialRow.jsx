import { router } from 'expo-router';

import { DownloadedBadge, OfficialKeyBadge, StatusBadge } from './DocumentBadges';
import { Thumbnail } from './Thumbnail';
import { formatMaterialSummary, formatMaterialTitle } from '../../lib/materials';
import { useIsDownloaded } from '../../queries/downloadedDocuments';
import { ListRow, Row } from '../../ui';

/** Opens the material's detail screen by default. Other props override those of `ListRow`. */
export function MaterialRow({ material, children, ...rowProps }) {
  const isDownloaded = useIsDownloaded({ kind: 'material', id: material.id });
  const isApproved = material.status === 'approved';
  const badges = (material.hasAnswerKey || isDownloaded || !isApproved) && (
    <Row gap="sm" isWrapping>
      {!isApproved && <StatusBadge status={material.status} />}
      {material.hasAnswerKey && <OfficialKeyBadge />}
      {isDownloaded && <DownloadedBadge />}
    </Row>
  );
  return (
    <ListRow
      leading={<Thumbnail document={material} />}
      title={formatMaterialTitle(material)}
      subtitle={formatMaterialSummary(material)}
      onPress={() => router.navigate(`/materials/${material.id}`)}
      {...rowProps}
    >
      {badges}
      {children}
    </ListRow>
  );
}
