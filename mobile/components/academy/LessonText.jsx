import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Markdown from 'react-native-markdown-display';

import { scaleText, useTheme } from '../../styles';

// The library's own rule draws a heading as a plain view, which a screen reader can't jump to.
const RULES = {
  heading3: (node, children, _parents, styles) => (
    <View key={node.key} accessible role="heading" style={styles._VIEW_SAFE_heading3}>
      {children}
    </View>
  ),
};

const scaled = (font) => StyleSheet.flatten(scaleText(font));

const stylesFor = ({ colors, space, type }) => ({
  body: { ...scaled(type.lead), color: colors.text },
  paragraph: { marginTop: 0, marginBottom: space.md },
  heading3: {
    ...scaled(type.subheading),
    color: colors.brand,
    marginTop: space.sm,
    marginBottom: space.sm,
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  bullet_list: { marginBottom: space.sm },
  list_item: { marginBottom: space.xs },
  bullet_list_icon: { marginLeft: 0, marginRight: space.sm, color: colors.graphic },
});

const LessonText = ({ markdown }) => {
  const theme = useTheme();
  const style = useMemo(() => stylesFor(theme), [theme]);
  return (
    <Markdown style={style} rules={RULES}>
      {markdown}
    </Markdown>
  );
};

export default LessonText;
