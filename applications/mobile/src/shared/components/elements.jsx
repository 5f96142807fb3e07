import { ScrollView, Text } from 'react-native';

export { Pressable, Text as TextSpan, View } from 'react-native';

export const textElement = (props) => <Text {...props} />;

/** `className` lays out the content. */
export const SidewaysScroll = ({ className, children }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    contentContainerClassName={className}
  >
    {children}
  </ScrollView>
);
