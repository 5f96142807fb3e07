import { useColors } from '@shared/theme';
import { RefreshControl, ScrollView, Text } from 'react-native';

export { Pressable, Text as TextSpan, View } from 'react-native';

export const textElement = (props) => <Text {...props} />;

/** In both scrolling elements, `className` lays out the content. */
export function PageScroll({ className, onRefresh, refreshing = false, children }) {
  const colors = useColors();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={className}
      refreshControl={
        onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} colors={[colors.primary]} />
      }
    >
      {children}
    </ScrollView>
  );
}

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
