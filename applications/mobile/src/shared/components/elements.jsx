export { Pressable, Text as TextElement, Text as TextSpan, View } from 'react-native';
