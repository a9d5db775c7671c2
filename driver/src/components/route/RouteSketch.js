import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polyline, Rect, Text } from 'react-native-svg';
import { words } from '../../i18n';
import { colors, fonts, tones } from '../../theme';
import { fitInBox } from '../../utils/mapFit';

const Label = ({ x, y, size, fill, children }) => (
  <Text x={x} y={y + size * 0.36} fontSize={size} fontFamily={fonts.bold} fill={fill} textAnchor="middle">
    {children}
  </Text>
);

/** Drawn above or below its place, where a stop at the same spot can't hide it. */
function Tag({ at, shift, label, tone }) {
  return (
    <G>
      <Circle cx={at.x} cy={at.y} r={6} fill={tone.ground} stroke={colors.surface} strokeWidth={2} />
      <Rect x={at.x - 26} y={at.y + shift - 12} width={52} height={24} rx={12} fill={tone.ground} />
      <Label x={at.x} y={at.y + shift} size={13} fill={tone.text}>
        {label}
      </Label>
    </G>
  );
}

function Drawing({ depot, line, marks, fix, width, height }) {
  const place = fitInBox(fix ? [...line, fix] : line, { width, height, padding: 44 });
  const radius = marks.length > 40 ? 10 : 14;
  const points = line.map(place).map(({ x, y }) => `${x},${y}`);
  return (
    <Svg width={width} height={height}>
      <Polyline points={points.join(' ')} fill="none" stroke={colors.accent} strokeWidth={3} strokeLinejoin="round" />
      <Tag at={place(depot)} shift={28} label={words.map.depot} tone={{ ground: colors.text, text: colors.surface }} />
      {fix && <Tag at={place(fix)} shift={-28} label={words.map.you} tone={tones.urgent} />}
      {marks.map(({ id, label, fill, ink, ...mark }) => {
        const { x, y } = place(mark);
        return (
          <G key={id}>
            <Circle cx={x} cy={y} r={radius} fill={fill} stroke={ink} strokeWidth={2} />
            <Label x={x} y={y} size={radius - 1} fill={ink}>
              {label}
            </Label>
          </G>
        );
      })}
    </Svg>
  );
}

/** The route drawn to scale with no streets. It needs no token and no signal. */
export function RouteSketch(props) {
  const [size, setSize] = useState(null);
  return (
    <View
      style={styles.sketch}
      accessible
      role="img"
      aria-label={words.map.picture(props.marks.length)}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size?.width > 0 && <Drawing {...props} width={size.width} height={size.height} />}
    </View>
  );
}

const styles = StyleSheet.create({ sketch: { flex: 1, backgroundColor: colors.tint } });
