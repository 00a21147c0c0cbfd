import Replace from 'lucide-react-native/icons/replace';
import Rows2 from 'lucide-react-native/icons/rows-2';
import { View } from 'react-native';

import { DocumentPane } from './DocumentPane';
import { PaneMessage } from './PaneError';
import { OfficialKeyBadge } from '../../components/documents/DocumentBadges';
import { DownloadButton } from '../../components/downloads/DownloadButton';
import { describeDocument, formatCourseSession } from '../../lib/documents';
import {
  Badge,
  Button,
  createStylesHook,
  EmptyState,
  IconButton,
  layoutStyles,
  Row,
  spacing,
  Text,
} from '../../ui';

function KindBadge({ document }) {
  if (document.kind === 'key') {
    return <OfficialKeyBadge />;
  }
  if (document.kind === 'solution') {
    return <Badge label="Solution" />;
  }
  return (
    <Badge
      label={document.type === 'past_question' ? 'Question' : describeDocument(document).kindLabel}
    />
  );
}

/** Names what distinguishes `document` from the screen's title. */
function formatPaneCaption(document, screenTitle) {
  const courseSession = formatCourseSession(document);
  return courseSession === screenTitle ? document.authorName : courseSession;
}

function PaneHeader({ pane, document, position, screenTitle, onReplace }) {
  const styles = useStyles();
  return (
    <Row style={styles.header}>
      <Row gap="sm" style={layoutStyles.fill}>
        {document && <KindBadge document={document} />}
        <Text variant="small" numberOfLines={1} style={layoutStyles.fill}>
          {document && formatPaneCaption(document, screenTitle)}
        </Text>
        {pane.pageCount !== null && (
          <Text variant="small">{`${pane.page} of ${pane.pageCount}`}</Text>
        )}
      </Row>
      {document?.kind === 'key' && <DownloadButton document={document} />}
      <IconButton icon={Replace} label={`Replace the ${position} pane`} onPress={onReplace} />
    </Row>
  );
}

/** `position` is `top` or `bottom`. `onActivate` runs when the student touches the pane. */
export function SplitPane({ onActivate, ...headerProps }) {
  const { pane, position, onReplace } = headerProps;
  return (
    <View
      role="group"
      aria-label={`${position} pane`}
      onTouchStart={() => onActivate()}
      style={layoutStyles.fill}
    >
      {pane.documentRef ? (
        <>
          <PaneHeader {...headerProps} />
          <DocumentPane pane={pane} isCompact onTap={onActivate} />
        </>
      ) : (
        <PaneMessage>
          <EmptyState
            icon={Rows2}
            title="Add a second material"
            message="Read a solution, a note or another paper beside this one."
            isCompact
          >
            <Button label="Choose a material" onPress={onReplace} />
          </EmptyState>
        </PaneMessage>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { paddingLeft: spacing.lg, paddingRight: 6, backgroundColor: colors.surface },
}));
