import {
  RenderHTMLConfigProvider,
  RenderHTMLSource,
  TRenderEngineProvider,
} from '@native-html/render';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { truncateHtml } from '../../lib/richText';
import { spacing, typography, useTheme } from '../../ui';

const LIST_STYLE = { marginVertical: 0, paddingLeft: spacing.lg };
const TAG_STYLES = { p: { marginVertical: 0 }, ul: LIST_STYLE, ol: LIST_STYLE };

/** Shares one render engine between the excerpts of a list, because building it is slow. */
export function RichTextProvider({ children }) {
  const { colors } = useTheme();
  const baseStyle = useMemo(() => ({ ...typography.body, color: colors.heading }), [colors]);
  return (
    <TRenderEngineProvider baseStyle={baseStyle} tagsStyles={TAG_STYLES}>
      <RenderHTMLConfigProvider>{children}</RenderHTMLConfigProvider>
    </TRenderEngineProvider>
  );
}

/** The sanitized start of `html`, inside a `RichTextProvider`. `limits` go to `truncateHtml`. */
export function RichTextExcerpt({ html, limits }) {
  const { width } = useWindowDimensions();
  const source = useMemo(() => ({ html: truncateHtml(html, limits) }), [html, limits]);
  return source.html === '' ? null : <RenderHTMLSource source={source} contentWidth={width} />;
}
