import { StyleSheet, Text } from 'react-native';

const styles = StyleSheet.create({
  text: { whiteSpace: 'pre-wrap', wordWrap: 'break-word' },
  oneLine: { maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
  someLines: { display: '-webkit-box', maxWidth: '100%', overflow: 'clip', WebkitBoxOrient: 'vertical' },
});

const clampTo = (lines) => (lines === 1 ? styles.oneLine : [styles.someLines, { WebkitLineClamp: lines }]);

/** Text that is only read needs none of react-native-web's touch and layout hooks, which slow every row of a list. */
export function TextElement(props) {
  const { dir, style, className = '', numberOfLines, children, ...others } = props;
  if (Object.keys(others).length > 0) return <Text {...props} />;
  const [classes, inline] = StyleSheet([styles.text, numberOfLines > 0 && clampTo(numberOfLines), style]);
  return (
    <div dir={dir} className={`${classes} ${className}`} style={inline}>
      {children}
    </div>
  );
}

export const TextSpan = ({ testID, ...props }) => <span data-testid={testID} {...props} />;
