import { LinearGradient } from 'expo-linear-gradient';

import { useTheme } from '../../styles';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

const Gradient = (props) => (
  <LinearGradient
    colors={useTheme().gradients.hero}
    start={TOP_LEFT}
    end={BOTTOM_RIGHT}
    {...props}
  />
);

export default Gradient;
