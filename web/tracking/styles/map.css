.map {
  position: relative;
  display: grid;
  min-height: clamp(260px, 44svh, 440px);
  max-height: max(440px, 100svh - 260px);
  overflow: hidden;
  isolation: isolate;
}

.map:has(canvas:focus-visible) {
  outline: 3px solid var(--accent);
}

.map-note {
  position: absolute;
  bottom: 10px;
  left: 10px;
  padding: 4px 12px;
  font-size: var(--size-caption);
}

.map-recentre {
  position: absolute;
  top: 10px;
  right: 10px;
}

.pin > span {
  display: block;
  padding: 8px;
  border: 3px solid var(--surface);
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-brand);
}

.pin.westward .icon {
  scale: -1 1;
}

/* A disc with one square corner, turned so that the corner points at the door. */
.pin.door {
  --icon: 18px;
  padding-bottom: 8px;
}

.pin.door > span {
  border-bottom-right-radius: 4px;
  background: var(--text);
  rotate: 45deg;
}

.pin.door .icon {
  rotate: -45deg;
}
