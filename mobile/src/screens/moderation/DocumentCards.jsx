import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet, View } from 'react-native';

import { MaterialRow } from '../../components/documents/MaterialRow';
import { Thumbnail } from '../../components/documents/Thumbnail';
import { describeDocument } from '../../lib/documents';
import { formatBytes, formatCount, formatNaira, joinDetails } from '../../lib/format';
import { getEditableValues, getItemDocument } from '../../lib/moderation';
import { getReaderHref, getSplitReaderHref } from '../../lib/routes';
import {
  Banner,
  Button,
  Card,
  Column,
  layoutStyles,
  LinkButton,
  Row,
  RowCard,
  Text,
} from '../../ui';

function DocumentSummary({ document }) {
  const { title, kindLabel, sessionYear } = describeDocument(document);
  const { kind, pageCount, sizeBytes, priceNaira } = document;
  const senderName = document.uploaderName ?? document.authorName;
  return (
    <Row gap="lg">
      <Thumbnail document={document} width={72} />
      <Column gap="xs" style={layoutStyles.fill}>
        <Text variant="heading">{title}</Text>
        <Text variant="smallStrong" color="body">
          {joinDetails(kindLabel, sessionYear, kind === 'key' && formatNaira(priceNaira))}
        </Text>
        <View>
          <Text variant="small">
            {joinDetails(formatCount(pageCount, 'page'), formatBytes(sizeBytes))}
          </Text>
          {Boolean(senderName) && <Text variant="small">Sent by {senderName}</Text>}
        </View>
      </Column>
    </Row>
  );
}

function ComparisonCard({ title, document, materials }) {
  return (
    <RowCard title={title}>
      {materials.map((material) => (
        <MaterialRow
          key={material.id}
          material={material}
          trailing={
            <LinkButton
              label="Compare"
              aria-label={`Compare with ${material.title}`}
              onPress={() =>
                router.navigate(getSplitReaderHref({ kind: 'material', id: material.id }, document))
              }
            />
          }
        />
      ))}
    </RowCard>
  );
}

function RelatedMaterials({ item, document }) {
  const materials = document.kind === 'key' ? [item.material] : item.existingMaterials;
  const isMaterial = document.kind === 'material';
  if (materials.length > 0) {
    const title = isMaterial ? 'Same course, type and session' : 'The questions it answers';
    return <ComparisonCard title={title} document={document} materials={materials} />;
  }
  return (
    isMaterial && (
      <Banner tone="primary" text="No other material has this course, type and session." />
    )
  );
}

/** The document of a queue item, and the published materials to compare it with. */
export function DocumentCards({ item }) {
  const document = getItemDocument(item);
  return (
    <>
      <Card>
        <DocumentSummary document={document} />
        <Row gap="sm" isWrapping>
          <Button
            label="Read"
            icon={BookOpen}
            variant="tinted"
            onPress={() => router.navigate(getReaderHref(document))}
            style={styles.button}
          />
          {getEditableValues(document) && (
            <Button
              label={document.kind === 'key' ? 'Edit price' : 'Edit details'}
              variant="outlined"
              onPress={() => router.navigate(`/moderation/${document.id}/edit`)}
              style={styles.button}
            />
          )}
        </Row>
      </Card>
      <RelatedMaterials item={item} document={document} />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
