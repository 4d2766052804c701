import { StyleSheet } from 'react-native';

const CSS_ONLY_VALUE_PATTERN =
  /\d(px|r?em|vh|vw)\b|\b(calc|var)\(|^(inherit|initial|unset|fixed|sticky)$/;

function getStyle(view) {
  return StyleSheet.flatten(view.props.style) ?? {};
}

function listAncestors(view) {
  // A Modal's content is in its own native window.
  return view.parent && view.type !== 'Modal' ? [view.parent, ...listAncestors(view.parent)] : [];
}

function getText(node) {
  return typeof node === 'string' ? node : node.children.map(getText).join(' ').trim();
}

function isRow(view) {
  return getStyle(view).flexDirection === 'row';
}

function isWidthSetByContent(view) {
  const { width, flex, flexBasis, alignSelf, position } = getStyle(view);
  const [parent] = listAncestors(view);
  if (!parent || width !== undefined || position === 'absolute') return false;
  if (isRow(parent)) return flex === undefined && flexBasis === undefined;
  const alignment = alignSelf ?? getStyle(parent).alignItems ?? 'stretch';
  return alignment !== 'stretch' || isWidthSetByContent(parent);
}

/** Yoga then gives the row all the available width, where CSS gives it its content's width. */
function growsInContentSizedRow(view) {
  const { flex, flexGrow = flex } = getStyle(view);
  return flexGrow > 0 && isRow(view.parent) && isWidthSetByContent(view.parent);
}

/** VoiceOver cannot reach the children of an `accessible` view. */
function isControlInAccessibleView(view) {
  const isControl =
    view.props.onClick !== undefined || ['TextInput', 'RCTSwitch'].includes(view.type);
  return isControl && listAncestors(view).some(ancestor => ancestor.props.accessible);
}

function hasCssOnlyStyle(view) {
  return Object.values(getStyle(view)).some(
    value => typeof value === 'string' && CSS_ONLY_VALUE_PATTERN.test(value),
  );
}

/** Describes each view under `root` that works in a browser and fails on a phone. */
export function listNativeViewErrors(root) {
  return [growsInContentSizedRow, isControlInAccessibleView, hasCssOnlyStyle].flatMap(check =>
    root.queryAll(check).map(view => `${check.name}: text="${getText(view)}"`),
  );
}
