import { LinearGradient } from 'expo-linear-gradient';

import { useTheme } from '../../styles';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** `name` is one of the theme's gradients. */
const Gradient = ({ name = 'hero', ...props }) => (
  <LinearGradient
    colors={useTheme().gradients[name]}
    start={TOP_LEFT}
    end={BOTTOM_RIGHT}
    {...props}
  />
);

export default Gradient;
