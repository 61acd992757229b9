// The test renderer accepts any tree. These are the trees that a phone refuses or mishandles.

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
const CSS_ONLY_VALUE = /^(fixed|sticky|grid|block|inline.*|calc\(.*|[\d.]+(px|r?em|v[hw]))$/;

const isControl = ({ type, props }) => type === 'TextInput' || CONTROL_ROLES.includes(props.role);
const isVerticalScrollView = ({ type, props }) => type === 'RCTScrollView' && !props.horizontal;

function describeViolation(node, ancestors) {
  if (typeof node === 'string') {
    const isInText = ancestors.some(({ type }) => type === 'Text');
    return isInText ? null : `Text outside <Text>: "${node}"`;
  }
  if (isControl(node) && ancestors.some(({ props }) => props.accessible)) {
    return `Control that VoiceOver cannot reach inside an accessible view: ${node.props.accessibilityLabel}`;
  }
  if (isVerticalScrollView(node) && node.props.getItem && ancestors.some(isVerticalScrollView)) {
    return 'Virtualized list inside a scroll view';
  }
  const styles = [node.props.style].flat(Infinity).filter(Boolean);
  const cssValue = styles.flatMap(Object.values).find((value) => CSS_ONLY_VALUE.test(value));
  return cssValue ? `Style value that only a browser supports: ${cssValue}` : null;
}

/** `tree` is the result of `screen.toJSON()`. */
export function listNativeViolations(tree, ancestors = []) {
  return [tree ?? []].flat().flatMap((node) => {
    const violation = describeViolation(node, ancestors);
    // A modal's content is in a window of its own.
    const childAncestors = node.type === 'Modal' ? [] : [...ancestors, node];
    const childViolations = listNativeViolations(node.children, childAncestors);
    return violation ? [violation, ...childViolations] : childViolations;
  });
}
