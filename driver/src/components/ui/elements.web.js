// react-native-web gives every view, text and button the hooks for gestures, layout and hover, which took most of the
// time of a tap. These have none, so they take no `onLayout` or responder. Their base styles are in public/index.html.
import { StyleSheet, unstable_createElement as element } from 'react-native-web';

const VIEW = { $$css: true, base: 'view' };
const TEXT = { $$css: true, base: 'text' };

export const View = ({ style, accessible: _, ...rest }) => element('div', { ...rest, style: [VIEW, style] });

export function Text({ style, numberOfLines: lines, maxFontSizeMultiplier: _, selectable: __, ...rest }) {
  const clamp = lines > 1 ? [styles.lines, { WebkitLineClamp: lines }] : lines === 1 && styles.line;
  return element('div', { ...rest, dir: rest['aria-hidden'] ? undefined : 'auto', style: [TEXT, clamp, style] });
}

export const Button = ({ style, onPress, ...rest }) =>
  element('button', { type: 'button', ...rest, onClick: onPress, style: [VIEW, style] });

const styles = StyleSheet.create({
  line: { maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
  lines: {
    display: '-webkit-box',
    maxWidth: '100%',
    overflow: 'clip',
    textOverflow: 'ellipsis',
    WebkitBoxOrient: 'vertical',
  },
});
