.map {
  position: relative;
  flex: 1;
  background: var(--map-land);
}
.map .maplibregl-map,
.map > div {
  position: absolute;
  inset: 0;
}
.map canvas {
  outline: none;
}
/* MapLibre would give each marker a compositor layer. */
.map .maplibregl-marker {
  will-change: auto;
}
.map-marker {
  display: flex;
  cursor: pointer;
}
.map-marker:active {
  opacity: 0.65;
}
.map .maplibregl-marker:has(.map-user-dot) {
  z-index: 1;
  pointer-events: none;
}
.map-user-dot {
  width: 12px;
  height: 12px;
  border: 3px solid white;
  border-radius: 50%;
  background: var(--map-user-dot);
  box-shadow: 0 0 0 10px color-mix(in srgb, var(--map-user-dot) 22%, transparent);
}
.map .maplibregl-ctrl-bottom-left,
.map .maplibregl-ctrl-bottom-right {
  bottom: var(--map-bottom-inset);
}
.map .maplibregl-ctrl.maplibregl-ctrl-scale {
  margin: 0 0 16px 16px;
  padding: 0;
  border: 0;
  border-bottom: 2px solid var(--map-label);
  background: none;
  color: var(--map-label);
  font: 11px/16px Inter-SemiBold;
}
