export { Text as TextElement, Text as TextSpan } from 'react-native';
