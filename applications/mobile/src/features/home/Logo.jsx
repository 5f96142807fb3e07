import { Drawing } from '@shared/components';
import { palettes } from '@shared/theme';

const { card, primary, accent } = palettes.light;
const TILT = 'rotate(-45 48 48)';
const PATHS = [
  { d: 'M28 25.5h28a12 12 0 0 1 12 12v33H40a12 12 0 0 1-12-12z', fill: card },
  { d: 'M48 41h-9a7 7 0 0 0 0 14h9z', fill: primary, transform: TILT },
  { d: 'M48 41h9a7 7 0 0 1 0 14h-9z', fill: accent, transform: TILT },
];

export const Logo = () => <Drawing width={36} height={30} viewBox="21 25.5 54 45" paths={PATHS} />;
