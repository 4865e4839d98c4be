const isTextNode = (node) => typeof node === 'string';
const isHidden = ({ props }) => Boolean(props['aria-hidden'] || props.accessibilityElementsHidden);
const getLabel = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;
const getRole = ({ props }) => props.role ?? props.accessibilityRole;

/** Returns what a screen reader announces: the label, or else the text of the descendants. */
function computeName(node) {
  if (isTextNode(node)) {
    return node;
  }
  return isHidden(node) ? '' : (getLabel(node) ?? (node.children ?? []).map(computeName).join(' ').trim());
}

function listControlViolations(node, isInsideGroup) {
  const isInput = node.type === 'TextInput';
  // Pressable gives its host view an `onClick`.
  if (!isInput && !node.props.onClick) {
    return [];
  }
  const name = computeName(node);
  return [
    name === '' && `a ${node.type} control has no label`,
    !isInput && !getRole(node) && `"${name}" has no role`,
    isInsideGroup && `"${name}" is inside an accessible parent, where VoiceOver cannot reach it`,
  ].filter(Boolean);
}

function listTextViolations(text, parent) {
  return [
    parent?.type !== 'Text' && `"${text}" is outside a Text, which is an error on a phone`,
    /\{\{\w+\}\}/.test(text) && `"${text}" has a translation placeholder without a value`,
  ].filter(Boolean);
}

function listNodeViolations(node, parent, isInsideGroup) {
  if (isTextNode(node)) {
    return listTextViolations(node, parent);
  }
  if (isHidden(node)) {
    return [];
  }
  const isGroup = isInsideGroup || node.props.accessible;
  return [
    ...listControlViolations(node, isInsideGroup),
    ...(node.children ?? []).flatMap((child) => listNodeViolations(child, node, isGroup)),
  ];
}

/** Lists what a screen reader or a phone cannot use in `tree`, the result of `screen.toJSON()`. */
export function listTreeViolations(tree) {
  return [tree ?? []].flat().flatMap((node) => listNodeViolations(node, null, false));
}
