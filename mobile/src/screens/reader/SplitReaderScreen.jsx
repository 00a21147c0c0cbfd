import { useLocalSearchParams } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { ReaderFrame } from './ReaderFrame';
import { SplitLayout } from './SplitLayout';
import { SplitPane } from './SplitPane';
import { usePane } from './usePane';
import { ReadingThemeSheet } from '../../components/billing/ReadingThemeSheet';
import { DocumentPickerSheet } from '../../components/documents/DocumentPickerSheet';
import { NotesDrawer } from '../../components/library/NotesDrawer';
import {
  describeDocument,
  DOCUMENT_KINDS,
  formatCourseSession,
  parseDocumentKey,
} from '../../lib/documents';
import { useDocument } from '../../queries/documents';
import { useRelatedDocuments } from '../../queries/relatedDocuments';
import { IconButton, TopBar } from '../../ui';
import { NotFoundScreen } from '../navigation/NotFoundScreen';

const SCREEN_NAME = 'Side by side';
const MIN_FULL_TITLE_WIDTH = 375;

/** On a narrow screen the session moves to the subtitle, because it would be truncated. */
function useTitleProps(document) {
  const { width, fontScale } = useWindowDimensions();
  if (!document) {
    return { title: SCREEN_NAME };
  }
  if (width < MIN_FULL_TITLE_WIDTH * fontScale) {
    const { course, sessionYear } = describeDocument(document);
    return { title: course.code, subtitle: sessionYear };
  }
  return { title: formatCourseSession(document), subtitle: SCREEN_NAME };
}

function PanePicker({ otherDocument, onPick, onClose }) {
  return (
    <DocumentPickerSheet
      title="Open in this pane"
      kinds={DOCUMENT_KINDS}
      suggestedDocuments={useRelatedDocuments(otherDocument)}
      initialSearchText={otherDocument && describeDocument(otherDocument).course.code}
      onPick={onPick}
      onClose={onClose}
    />
  );
}

function SplitReader({ topRef, bottomRef }) {
  const panes = [usePane(topRef), usePane(bottomRef)];
  const documents = [
    useDocument(panes[0].documentRef).data,
    useDocument(panes[1].documentRef).data,
  ];
  const [topIndex, setTopIndex] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState(0);
  const [sheet, setSheet] = useState(null);
  const notesIndex = documents[touchedIndex] ? touchedIndex : 1 - touchedIndex;
  const titleProps = useTitleProps(documents[0]);
  const closeSheet = () => setSheet(null);

  function renderPane(index) {
    return (
      <SplitPane
        pane={panes[index]}
        document={documents[index]}
        position={index === topIndex ? 'top' : 'bottom'}
        screenTitle={documents[0] && formatCourseSession(documents[0])}
        onActivate={() => setTouchedIndex(index)}
        onReplace={() => setSheet({ name: 'picker', index })}
      />
    );
  }

  return (
    <ReaderFrame>
      <TopBar
        {...titleProps}
        actions={
          <>
            <IconButton
              icon={ArrowUpDown}
              label="Swap panes"
              onPress={() => setTopIndex(1 - topIndex)}
            />
            <IconButton
              icon={SunMoon}
              label="Reading theme"
              onPress={() => setSheet({ name: 'theme' })}
            />
            <IconButton
              icon={NotebookPen}
              label="Notes"
              isDisabled={!documents[notesIndex]}
              onPress={() => setSheet({ name: 'notes' })}
            />
          </>
        }
      />
      <SplitLayout
        firstPane={renderPane(0)}
        secondPane={renderPane(1)}
        isSwapped={topIndex === 1}
      />
      {sheet?.name === 'picker' && (
        <PanePicker
          otherDocument={documents[1 - sheet.index]}
          onPick={panes[sheet.index].replaceDocument}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'theme' && <ReadingThemeSheet onClose={closeSheet} />}
      {sheet?.name === 'notes' && (
        <NotesDrawer
          document={documents[notesIndex]}
          page={panes[notesIndex].page}
          onGoToPage={panes[notesIndex].goToPage}
          onClose={closeSheet}
        />
      )}
    </ReaderFrame>
  );
}

export function SplitReaderScreen() {
  const { top, bottom } = useLocalSearchParams();
  const topRef = parseDocumentKey(top);
  if (!topRef) {
    return <NotFoundScreen />;
  }
  return (
    <SplitReader key={`${top}:${bottom}`} topRef={topRef} bottomRef={parseDocumentKey(bottom)} />
  );
}
