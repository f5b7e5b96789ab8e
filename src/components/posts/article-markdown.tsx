import { openURL } from "expo-linking";
import { Text } from "react-native";
import Markdown, { MarkdownIt, type RenderFunction, type RenderRules } from "react-native-markdown-display";

import { radiusScale, spacingScale } from "@/constants/layout";
import { fontFamilies, textVariants } from "@/constants/text-variants";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { showErrorToast } from "@/state/toast";

// The same dialect as the editors' preview on the server: no HTML, no images, and only http(s) links.
const markdownParser = MarkdownIt({ html: false, typographer: true }).disable("image");
markdownParser.validateLink = (url: string) => /^https?:\/\//i.test(url);

const renderHeading: RenderFunction = (node, children, _parents, styles) => (
  <Text key={node.key} role="heading" style={styles[node.type]}>
    {children}
  </Text>
);

const renderRules: RenderRules = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, renderHeading])),
  softbreak: () => " ",
  textgroup: (node, children) => (
    <Text key={node.key} selectable>
      {children}
    </Text>
  ),
  link: (node, children) => (
    <Text key={node.key} role="link" onPress={() => void openURL(node.attributes.href).catch(showErrorToast)}>
      {children}
    </Text>
  ),
};

export function ArticleMarkdown({ source }: { source: string }) {
  const styles = useStyles();
  // Merging would keep the library's `fontWeight`, which makes Android fall back to the system font.
  return (
    <Markdown markdownit={markdownParser} rules={renderRules} style={styles} mergeStyle={false}>
      {source}
    </Markdown>
  );
}

// The keys are the library's node types.
const useStyles = createStylesHook((colors) => {
  const majorHeading = { ...textVariants.sectionTitle, marginTop: spacingScale.md, marginBottom: -spacingScale.sm };
  const minorHeading = { fontFamily: fontFamilies.serif, marginBottom: -spacingScale.md };
  const code = { fontFamily: fontFamilies.monospace, fontSize: 14, backgroundColor: colors.muted };
  const codeBlock = { ...code, padding: spacingScale.md, borderRadius: radiusScale.thumbnail };
  const listMarker = { minWidth: 26, fontFamily: fontFamilies.bold, color: colors.accentText };
  const cell = { flex: 1, padding: 10, fontSize: 14, lineHeight: 19 };
  return {
    body: { ...textVariants.article, gap: spacingScale.lg, color: colors.foreground },
    paragraph: {},
    heading1: majorHeading,
    heading2: majorHeading,
    heading3: minorHeading,
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
    strong: { fontFamily: fontFamilies.bold },
    em: { fontFamily: fontFamilies.italic },
    link: { fontFamily: fontFamilies.semibold, color: colors.brand, textDecorationLine: "underline" },
    blockquote: {
      gap: spacingScale.sm,
      padding: spacingScale.lg,
      borderRadius: radiusScale.card,
      backgroundColor: colors.brandTint,
      fontFamily: fontFamilies.serif,
      color: colors.brand,
    },
    bullet_list: { gap: spacingScale.sm },
    ordered_list: { gap: spacingScale.sm },
    bullet_list_icon: { ...listMarker, paddingLeft: spacingScale.xs },
    ordered_list_icon: listMarker,
    hr: { height: 1, backgroundColor: colors.outline },
    code_inline: code,
    code_block: codeBlock,
    fence: codeBlock,
    table: {
      overflow: "hidden",
      borderRadius: radiusScale.thumbnail,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.outline,
    },
    tbody: { gap: 1 },
    tr: { flexDirection: "row", backgroundColor: colors.card },
    th: { ...cell, fontFamily: fontFamilies.bold, backgroundColor: colors.muted },
    td: cell,
  };
});
