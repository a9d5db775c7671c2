// In a browser the streets are the server's own, on a page that it serves beside the app (web/route-map). So MapLibre is
// no part of the app's download, and its memory is freed when the map is closed.
import { useEffect, useEffectEvent, useState } from 'react';
import { words } from '../../i18n';
import { routeStyle } from './mapMarks';

export function StreetMap({ shapes, shown, onLoad }) {
  const [page, setPage] = useState(null);
  const loaded = useEffectEvent(onLoad);
  useEffect(() => {
    // With no WebGL, signal or imported map, the drawing stays.
    page?.defaultView?.showRoute?.(routeStyle(shapes)).then((hasStreets) => hasStreets && loaded());
  }, [page, shapes]);

  return (
    <iframe
      src="/route-map/"
      title={words.map.picture(shapes.marks.length)}
      style={{ flex: 1, border: 0, visibility: shown ? 'visible' : 'hidden' }}
      onLoad={({ target }) => setPage(target.contentDocument)}
    />
  );
}
