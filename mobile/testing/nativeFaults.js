import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { processColor, StyleSheet } from 'react-native';
import styleAttributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const KEYWORDS = {
  display: ['flex', 'none', 'contents'],
  overflow: ['visible', 'hidden', 'scroll'],
  position: ['absolute', 'relative', 'static'],
  outlineStyle: ['solid', 'dotted', 'dashed'],
};
const LENGTH = /^(min|max)?(width|height)$|^(margin|padding|top|right|bottom|left|gap|fontSize)/i;
// Those of the ARIA roles that React Native takes which the app has a use for.
const ROLES =
  `alert button checkbox dialog group heading img link list listitem log none progressbar
  radio radiogroup searchbox status switch tab tablist timer toolbar`.split(/\s+/);

function isNativeStyle([name, value]) {
  if (value == null) return true;
  if (!(name in styleAttributes) || Number.isNaN(value)) return false;
  if (KEYWORDS[name]) return KEYWORDS[name].includes(value);
  if (/color$/i.test(name)) return processColor(value) != null;
  return !LENGTH.test(name) || typeof value === 'number' || /^(auto|-?[\d.]+%)$/.test(value);
}

const isOpenModal = ({ type, props }) => type === 'Modal' && props.visible !== false;
const scrollsDown = ({ type, props }) => type === 'RCTScrollView' && !props.horizontal;

function faultsOfView(view, above) {
  const { type, props } = view;
  const style = Object.entries(StyleSheet.flatten(props.style) ?? {});
  const role = props.role ?? 'none';
  // A modal is a window of its own.
  const enclosing = above.slice(above.findLastIndex(isOpenModal) + 1);
  return [
    ...style.filter((rule) => !isNativeStyle(rule)).map((rule) => `the style ${rule.join(': ')}`),
    !ROLES.includes(role) && `the role ${role}`,
    type === 'Icon' && !(props.name in glyphs) && `the unknown icon ${props.name}`,
    scrollsDown(view) && enclosing.some(scrollsDown) && 'a list inside a scrolling view',
  ].filter(Boolean);
}

function faultsOf(node, above) {
  if (typeof node === 'string') {
    return above.at(-1).type === 'Text' ? [] : [`"${node}" outside a Text`];
  }
  const inner = (node.children ?? []).flatMap((child) => faultsOf(child, [...above, node]));
  return [...faultsOfView(node, above), ...inner];
}

/** What a browser forgives and a phone does not, in a rendered tree (`screen.toJSON()`). */
export const nativeFaults = (tree) => [
  ...new Set([tree].flat().flatMap((node) => faultsOf(node, []))),
];
