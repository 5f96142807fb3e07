import { palettes } from '@shared/theme';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

const { card, primary, accent } = palettes.light;

export const Logo = () => (
  <View aria-hidden className="me-1.5">
    <Svg width={27} height={30} viewBox="28 25.5 40 45">
      <Path d="M28 25.5h28a12 12 0 0 1 12 12v33H40a12 12 0 0 1-12-12z" fill={card} />
      <G transform="rotate(-45 48 48)">
        <Path d="M48 41h-9a7 7 0 0 0 0 14h9z" fill={primary} />
        <Path d="M48 41h9a7 7 0 0 1 0 14h-9z" fill={accent} />
      </G>
    </Svg>
  </View>
);
