import Svg, { Path } from 'react-native-svg';
import { INK, pathOf } from '../../utils/signature';

export const Ink = ({ strokes }) => (
  <Svg width="100%" height="100%">
    {strokes.length > 0 && (
      <Path
        d={pathOf(strokes)}
        fill="none"
        stroke={INK.color}
        strokeWidth={INK.width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    )}
  </Svg>
);
