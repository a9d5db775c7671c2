.map {
  position: relative;
  height: clamp(260px, 42svh, 420px);
  overflow: hidden;
  border: 1px solid var(--hairline);
  border-radius: var(--radius-large);
  background: var(--tint);
  isolation: isolate;
}

.map:has(canvas:focus-visible) {
  outline: 3px solid var(--accent);
}

.map-canvas {
  height: 100%;
}

.map-note,
.map-recentre {
  position: absolute;
  border-radius: var(--radius-round);
  background: var(--surface);
  box-shadow: var(--soft-shadow);
  color: var(--brand);
  font-size: var(--size-caption);
  font-weight: 700;
}

.map-note {
  bottom: 10px;
  left: 10px;
  padding: 6px 12px;
}

.map-recentre {
  top: 10px;
  right: 10px;
  min-height: 48px;
  padding: 0 18px;
}

.pin > span {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 3px solid var(--surface);
  border-radius: 50%;
  box-shadow: 0 3px 10px rgb(16 24 23 / 30%);
  color: var(--on-brand);
}

.pin.van > span {
  background: var(--brand);
  font-size: 24px;
}

.pin.van::before {
  position: absolute;
  z-index: -1;
  inset: -10px;
  border-radius: 50%;
  background: var(--accent);
  opacity: 0.22;
  content: '';
}

.pin.westward .icon {
  scale: -1 1;
}

/* A disc with one square corner, turned so that the corner points at the door. */
.pin.door {
  padding-bottom: 8px;
}

.pin.door > span {
  width: 40px;
  height: 40px;
  border-bottom-right-radius: 4px;
  background: var(--urgent-ground);
  color: var(--urgent-text);
  font-size: 18px;
  rotate: 45deg;
}

.pin.door .icon {
  rotate: -45deg;
}

@media (min-width: 48rem) {
  .map {
    height: auto;
    min-height: 440px;
  }
}
