import { type ReactNode, useMemo } from 'react';
import { type TextStyle, View, type ViewStyle } from 'react-native';
import { type MarkedStyles, Renderer, useMarkdown } from 'react-native-marked';
import { AppText } from '@/components/ui/AppText';
import { FONT_FAMILIES, TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { openExternalLink } from '@/utils/links';

type Children = string | ReactNode[];

const LIST_ITEM_STYLE: ViewStyle = { flexDirection: 'row', gap: 6 };
const LIST_MARKER_STYLE: TextStyle = { minWidth: 18, textAlign: 'center' };

/** Opens only safe links, and never loads an image: its host would see every reader's address. */
class PageRenderer extends Renderer {
  constructor(private readonly styles: MarkedStyles) {
    super();
  }

  override text(children: Children, style?: TextStyle) {
    return (
      <AppText key={this.getKey()} selectable style={[this.styles.text, style]}>
        {children}
      </AppText>
    );
  }

  override heading(children: Children, style?: TextStyle) {
    return (
      <AppText key={this.getKey()} role="heading" style={style}>
        {children}
      </AppText>
    );
  }

  override link(children: Children, href: string, style?: TextStyle) {
    return (
      <AppText
        key={this.getKey()}
        role="link"
        style={style}
        onPress={() => void openExternalLink(href)}
      >
        {children}
      </AppText>
    );
  }

  override image(uri: string, description?: string) {
    return this.link(description || 'Image', uri, this.styles.link);
  }

  override linkImage(href: string, _imageUrl: string, description?: string) {
    return this.image(href, description);
  }

  override list(
    isOrdered: boolean,
    items: ReactNode[],
    style?: ViewStyle,
    _textStyle?: TextStyle,
    startNumber = 1,
  ) {
    return (
      <View key={this.getKey()} role="list" style={style}>
        {items.map((item, index) => (
          <View key={index} role="listitem" style={LIST_ITEM_STYLE}>
            <AppText style={[this.styles.strong, LIST_MARKER_STYLE]}>
              {isOrdered ? `${startNumber + index}.` : '•'}
            </AppText>
            {item}
          </View>
        ))}
      </View>
    );
  }

  // The library's table has fixed column widths that ignore the page's.
  override table(
    header: ReactNode[][],
    rows: ReactNode[][][],
    tableStyle?: ViewStyle,
    rowStyle?: ViewStyle,
    cellStyle?: ViewStyle,
  ) {
    return (
      <View key={this.getKey()} style={tableStyle}>
        {[header, ...rows].map((cells, rowIndex) => (
          <View
            key={rowIndex}
            style={[
              rowStyle,
              rowIndex === 0 && { borderTopWidth: 0, backgroundColor: tableStyle?.borderColor },
            ]}
          >
            {cells.map((cell, columnIndex) => (
              <View key={columnIndex} style={cellStyle}>
                {this.text(cell)}
              </View>
            ))}
          </View>
        ))}
      </View>
    );
  }
}

function createStyles({ tw, colors }: ReturnType<typeof useTheme>): MarkedStyles {
  // The library sets weights, and Urbanist has a font family for each instead.
  const base: TextStyle = { color: colors.onSurface, fontWeight: 'normal' };
  const text = { ...base, fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 25 };
  const heading = { ...base, ...tw`mb-0 mt-3 border-b-0 pb-0` };
  const minorHeading = { ...heading, ...TEXT_STYLES.rowTitle };
  return {
    text,
    li: text,
    codeText: text,
    strikethrough: text,
    em: { ...text, fontFamily: FONT_FAMILIES.semibold },
    strong: { ...text, fontFamily: FONT_FAMILIES.bold },
    codespan: { ...text, ...tw`bg-surfaceVariant`, fontStyle: 'normal' },
    link: {
      ...text,
      ...tw`text-primary underline`,
      fontFamily: FONT_FAMILIES.semibold,
      fontStyle: 'normal',
    },
    h1: { ...heading, ...TEXT_STYLES.heading },
    h2: { ...heading, ...TEXT_STYLES.subheading },
    h3: minorHeading,
    h4: minorHeading,
    h5: minorHeading,
    h6: minorHeading,
    list: tw`gap-1.5`,
    paragraph: tw`py-0`,
    blockquote: tw`rounded-r-xl border-l-4 border-l-primary bg-primaryContainer py-3 pl-4 pr-4 opacity-100`,
    code: tw`rounded-xl bg-surfaceVariant`,
    hr: tw`border-b-outlineVariant`,
    table: { ...tw`overflow-hidden rounded-xl bg-surface`, borderColor: colors.outlineVariant },
    tableRow: tw`border-t border-outlineVariant`,
    tableCell: tw`flex-1 px-3 py-2`,
  };
}

/** Markdown as native text. HTML in it stays literal text. */
export function MarkdownView({ markdown }: { markdown: string }) {
  const theme = useTheme();
  const { tw } = theme;
  const options = useMemo(() => {
    const styles = createStyles(theme);
    return { styles, renderer: new PageRenderer(styles) };
  }, [theme]);
  return <View style={tw`gap-3`}>{useMarkdown(markdown, options)}</View>;
}
