import { metresInWords } from '@route-manager/core/distance-words';
import { distanceM } from '@route-manager/core/geo';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polyline, Rect, Text } from 'react-native-svg';
import { words } from '../../i18n';
import { colors, fonts, tones } from '../../theme';
import { fitInBox, inFrame, keptInBox, labelSpot } from '../../utils/mapFit';

const Label = ({ x, y, size, fill, children }) => (
  <Text x={x} y={y + size * 0.36} fontSize={size} fontFamily={fonts.medium} fill={fill} textAnchor="middle">
    {children}
  </Text>
);

const tagWidth = (label) => Math.max(52, 20 + label.length * 7);

function Tag({ spot, label, tone }) {
  return (
    <G>
      <Rect
        x={spot.x - tagWidth(label) / 2}
        y={spot.y - 12}
        width={tagWidth(label)}
        height={24}
        rx={12}
        fill={tone.ground}
      />
      <Label x={spot.x} y={spot.y} size={13} fill={tone.text}>
        {label}
      </Label>
    </G>
  );
}

const Dot = ({ at, fill }) => <Circle cx={at.x} cy={at.y} r={6} fill={fill} stroke={colors.surface} strokeWidth={2} />;

/**
 * The tags are drawn last, so that no stop hides one, and beside their dots where they hide the fewest stops. A depot or
 * van that is too far off to frame has its tag at the edge, with its distance from the nearest stop.
 */
function Drawing({ depot, line, marks, fix, units, width, height }) {
  const framed = inFrame(marks, fix ? [depot, fix] : [depot]);
  const place = fitInBox(framed, { width, height, padding: 44 });
  const radius = marks.length > 40 ? 10 : 14;
  const points = line.map(place).map(({ x, y }) => `${x},${y}`);
  const stops = marks.map(place);

  function tagOf(point, name, taken) {
    if (framed.includes(point)) return { label: name, spot: labelSpot(place(point), taken, { width }) };
    const nearest = Math.min(...marks.map((mark) => distanceM(mark, point)));
    const label = words.map.away(name, metresInWords(nearest, units));
    return { label, spot: keptInBox(place(point), { width, height }, { x: tagWidth(label) / 2 + 8, y: 20 }) };
  }

  const depotTag = tagOf(depot, words.map.depot, stops);
  return (
    <Svg width={width} height={height}>
      <Polyline points={points.join(' ')} fill="none" stroke={colors.accent} strokeWidth={3} strokeLinejoin="round" />
      <Dot at={place(depot)} fill={colors.text} />
      {fix && <Dot at={place(fix)} fill={tones.urgent.ground} />}
      {marks.map(({ id, label, fill, ink, ...mark }) => {
        const { x, y } = place(mark);
        return (
          <G key={id}>
            <Circle cx={x} cy={y} r={radius} fill={fill} stroke={ink} strokeWidth={2} />
            <Label x={x} y={y} size={radius - (label.length > 2 ? 3 : 1)} fill={ink}>
              {label}
            </Label>
          </G>
        );
      })}
      {fix && <Tag {...tagOf(fix, words.map.you, [...stops, depotTag.spot])} tone={tones.urgent} />}
      <Tag {...depotTag} tone={{ ground: colors.text, text: colors.surface }} />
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
