import { Box, Text } from '@mantine/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createMap, loadMapLibre } from '../../../map/index.js';
import { useGet } from '../api/queries.js';
import { addLayers, drawLines, drawPoints, frameAround, POINTS_LAYER } from './layers.js';

const NO_LINES = [];

async function openMap(container, label) {
  const { NavigationControl } = await loadMapLibre();
  const map = await createMap(container, { locale: { 'Map.Title': label }, fadeDuration: 0 });
  map.addControl(new NavigationControl({ showCompass: false }));
  await addLayers(map);
  return map;
}

/**
 * Draws `points` and `lines` (see layers.js). The view moves to `frame.around` only when `frame.key` changes, so that
 * fresh data never takes the map from where the planner put it. `onPick` gets a clicked position, and `onSelect` the id
 * of a clicked point.
 */
export function MapView({ label, points, lines = NO_LINES, frame, onPick, onSelect, height = '100%' }) {
  const container = useRef(null);
  const [{ map, failed }, setState] = useState({});
  const hasNoStreets = useGet('/map', undefined, { staleTime: 60_000 }).data?.map === null;

  const pointAt = (opened, event) =>
    opened.queryRenderedFeatures(event.point, { layers: [POINTS_LAYER] })[0]?.properties.id;
  const click = useEffectEvent((event) => {
    onPick?.(event.lngLat.wrap());
    const id = pointAt(map, event);
    if (id) onSelect?.(id);
  });
  const hover = useEffectEvent((event) => {
    map.getCanvas().style.cursor = onPick ? 'crosshair' : onSelect && pointAt(map, event) ? 'pointer' : '';
  });
  const reframe = useEffectEvent(() => frameAround(map, frame));

  useEffect(() => {
    let isGone = false;
    let opened;
    openMap(container.current, label).then(
      (ready) => {
        opened = ready;
        if (isGone) ready.remove();
        else setState({ map: ready });
      },
      () => setState({ failed: true }),
    );
    return () => {
      isGone = true;
      opened?.remove();
    };
  }, [label]);

  useEffect(() => {
    map?.on('click', (event) => click(event));
    map?.on('mousemove', (event) => hover(event));
  }, [map]);
  useEffect(() => void (map && drawPoints(map, points)), [map, points]);
  useEffect(() => void (map && drawLines(map, lines)), [map, lines]);
  useEffect(() => void (map && reframe()), [map, frame.key]);

  const note = failed
    ? "The map can't be shown. Everything else still works."
    : hasNoStreets && 'No street map has been imported.';
  return (
    <Box
      pos="relative"
      h={height}
      mih={200}
      bg="var(--tint)"
      bdrs="lg"
      bd="1px solid var(--hairline)"
      style={{ overflow: 'hidden', isolation: 'isolate' }}
    >
      <div ref={container} style={{ height: '100%' }} data-ready={map && true} />
      {note && (
        <Text pos="absolute" left={8} top={8} px={8} py={2} size="xs" c="dimmed" bg="white" bdrs="md">
          {note}
        </Text>
      )}
    </Box>
  );
}
