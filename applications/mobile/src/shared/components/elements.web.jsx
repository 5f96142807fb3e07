// The browser's own elements. react-native-web gives each of its views touch and layout hooks and a paint layer, which
// take longer than all the rest of a screen. Whatever has a prop that needs them is still drawn by it.
import { createElement } from 'react';
import { Pressable as FullPressable, Text as FullText, View as FullView, StyleSheet } from 'react-native';

const PLAIN_PROPS = new Set(['role', 'className', 'style', 'children', 'disabled']);

function isPlain(props) {
  for (const name in props) if (!PLAIN_PROPS.has(name) && !name.startsWith('aria-')) return false;
  return true;
}

/** `base` is a class of browser.css. */
function element(tag, base, { className = '', style, ...attributes }, ownStyle) {
  const [classes, inline] = style ? StyleSheet(style) : [''];
  attributes.className = `${base} ${classes} ${className}`;
  attributes.style = ownStyle ? { ...inline, ...ownStyle } : inline;
  return createElement(attributes.role === 'heading' ? `h${attributes['aria-level']}` : tag, attributes);
}

export const View = (props) => (isPlain(props) ? element('div', 'view', props) : <FullView {...props} />);

export function Pressable({ onPress, ...props }) {
  if (!isPlain(props)) return <FullPressable onPress={onPress} {...props} />;

  function onClick(event) {
    // As on a phone, only the innermost of two targets is pressed.
    event.stopPropagation();
    onPress?.(event);
  }

  return element('button', 'view', { ...props, type: 'button', onClick });
}

/** Called rather than drawn, which spares every text a component. */
export function textElement(all) {
  // A browser's text is always selectable, and follows the page's zoom.
  const { dir, numberOfLines, selectable, maxFontSizeMultiplier, ...props } = all;
  if (!isPlain(props)) return <FullText {...all} />;
  props.dir = dir;
  if (numberOfLines > 1) return element('div', 'text some-lines', props, { WebkitLineClamp: numberOfLines });
  return element('div', numberOfLines === 1 ? 'one-line' : 'text', props);
}

/** A browser has no pull to refresh. */
export const PageScroll = ({ className, children }) => (
  <div className="view page-scroll">{element('div', 'view', { className, children })}</div>
);

export const SidewaysScroll = ({ className, children }) => element('div', 'view sideways', { className, children });

export const TextSpan = ({ testID, ...props }) => <span data-testid={testID} {...props} />;
