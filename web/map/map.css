.maplibregl-map {
  font-family: inherit;
}

.maplibregl-map .maplibregl-ctrl-attrib {
  padding: 0 8px;
  border-top-left-radius: 8px;
  background: rgb(255 255 255 / 90%);
  font-size: 11px;
}
