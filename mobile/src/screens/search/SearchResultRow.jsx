import { router } from 'expo-router';

import { MaterialRow } from '../../components/documents/MaterialRow';
import { splitSnippet } from '../../lib/highlights';
import { getReaderHref } from '../../lib/routes';
import { createStylesHook, Text } from '../../ui';

function Snippet({ textMatch }) {
  const styles = useStyles();
  return (
    <Text variant="small" color="body" numberOfLines={3}>
      <Text variant="smallStrong" color="primary">
        {`Page ${textMatch.page}  `}
      </Text>
      {splitSnippet(textMatch).map(({ text, isHighlighted }, index) =>
        isHighlighted ? (
          <Text key={index} variant="small" color="onHighlight" style={styles.highlight}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

/** A match inside a material shows its snippet and opens the reader at that page. */
export function SearchResultRow({ material }) {
  const { id, textMatch } = material;
  if (!textMatch) {
    return <MaterialRow material={material} />;
  }
  return (
    <MaterialRow
      material={material}
      onPress={() => router.navigate(getReaderHref({ kind: 'material', id }, textMatch.page))}
    >
      <Snippet textMatch={textMatch} />
    </MaterialRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  highlight: { backgroundColor: colors.highlight },
}));
