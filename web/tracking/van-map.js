// The street map with the customer's door and the van. It keeps both in sight until the customer moves it.
import { METRES_PER_DEGREE } from '@route-manager/core/geo';
import { colors } from '@route-manager/core/tokens';
import { createMap, loadMapLibre } from '../map/index.js';
import { element, icon } from './dom.js';
import { createGlide } from './glide.js';

const FRAMING = { padding: { top: 100, right: 52, bottom: 48, left: 52 }, maxZoom: 16.5 };
// An approximate position is the middle of a 500 m square, and this circle covers it.
const AREA_RADIUS_M = 355;

function ringAround({ lat, lng }) {
  const north = AREA_RADIUS_M / METRES_PER_DEGREE;
  const east = north / Math.cos((lat * Math.PI) / 180);
  const angles = Array.from({ length: 65 }, (_, i) => (i * Math.PI) / 32);
  return angles.map((angle) => [lng + east * Math.cos(angle), lat + north * Math.sin(angle)]);
}

const areaOf = (position) => ({
  type: 'MultiPolygon',
  coordinates: position?.approximate ? [[ringAround(position)]] : [],
});

function pin(kind, iconName, label) {
  const made = element('div', `pin ${kind}`, element('span', '', icon(iconName)));
  made.setAttribute('role', 'img');
  made.setAttribute('aria-label', label);
  return made;
}

export async function createVanMap(container, recentreButton, firstView) {
  const { LngLatBounds, Marker } = await loadMapLibre();
  const boundsOf = ({ destination, driverPos }) =>
    (driverPos.approximate ? ringAround(driverPos) : [driverPos]).reduce(
      (bounds, point) => bounds.extend(point),
      new LngLatBounds().extend(destination),
    );

  // One finger scrolls the page, and two move the map.
  const map = await createMap(container, {
    bounds: boundsOf(firstView),
    fitBoundsOptions: FRAMING,
    cooperativeGestures: true,
  });
  map.addSource('area', { type: 'geojson', data: areaOf(null), tolerance: 0 });
  const paint = { 'fill-color': `${colors.accent}29`, 'fill-outline-color': colors.accent };
  map.addLayer({ id: 'area', type: 'fill', source: 'area', paint });

  const van = new Marker({ element: pin('van', 'van', 'Your driver'), subpixelPositioning: true });
  const door = new Marker({ element: pin('door', 'home', 'Your address'), anchor: 'bottom' });
  van.setLngLat(firstView.driverPos).addTo(map);
  door.setLngLat(firstView.destination).addTo(map);
  const glide = createGlide((position) => van.setLngLat(position));
  let shown = null;
  let following = true;

  function follow(next) {
    following = next;
    recentreButton.hidden = following;
    if (following && shown) map.fitBounds(boundsOf(shown), { ...FRAMING, duration: 1200, linear: true });
  }

  map.on('movestart', ({ originalEvent }) => originalEvent && follow(false));
  map.on('resize', () => follow(following));
  recentreButton.addEventListener('click', () => {
    follow(true);
    map.getCanvas().focus({ preventScroll: true });
  });

  const placesOf = (view) => JSON.stringify([view?.driverPos, view?.destination]);

  return {
    /** `view` is null while the map is hidden. */
    show(view) {
      if (placesOf(view) === placesOf(shown)) return;
      const before = shown?.driverPos;
      shown = view;
      if (!view) return;
      const { driverPos, destination } = view;
      const driving = before && !before.approximate && !driverPos.approximate;
      if (driving) glide.slide(driverPos);
      else glide.jump(driverPos);
      if (driving && driverPos.lng !== before.lng)
        van.getElement().classList.toggle('westward', driverPos.lng < before.lng);
      door.setLngLat(destination);
      map.getSource('area').setData(areaOf(driverPos));
      follow(following);
    },
  };
}
