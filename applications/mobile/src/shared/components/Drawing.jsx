import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** A decorative picture made of `paths`, each the props of an SVG path. */
export const Drawing = ({ paths, style, ...frame }) => (
  <View aria-hidden style={style}>
    <Svg {...frame}>
      {paths.map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </Svg>
  </View>
);
