@import '@fontsource/inter/latin-400.css';
@import '@fontsource/inter/latin-500.css';
@import 'maplibre-gl/dist/maplibre-gl.css';

/* main.ts sets --surface, --text and --bottom-inset, and each vehicle has its own --color. */

#map {
  position: fixed;
  inset: 0;
  font-family: Inter, sans-serif;
  user-select: none;
}

#map .maplibregl-ctrl-bottom-left {
  bottom: var(--bottom-inset);
}

#map .maplibregl-ctrl-attrib {
  margin: 4px 8px;
  padding: 0 6px;
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font-size: 10px;
  line-height: 16px;
  opacity: 0.75;
}

.user-dot {
  width: 14px;
  height: 14px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #1a73e8;
  box-shadow: 0 0 0 8px rgb(26 115 232 / 22%);
  pointer-events: none;
}

.vehicle {
  border-radius: 999px;
  font-weight: 500;
  white-space: nowrap;
  pointer-events: none;
}

/* A live position is a bus in the fleet's green, under a label. */
.vehicle[data-live='true'] {
  width: 28px;
  height: 28px;
  border: 2px solid #fff;
  background: #93d500 url('bus.svg') center / 17px no-repeat;
  box-shadow: 0 1px 5px rgb(0 0 0 / 40%);
}

.vehicle[data-live='true'] span {
  position: absolute;
  bottom: 33px;
  left: 50%;
  padding: 1px 8px;
  border: 1.5px solid #fff;
  border-radius: 999px;
  background: var(--color);
  color: #fff;
  font-size: 14px;
  transform: translateX(-50%);
}

/* Any other position is a hollow label with a dashed outline. */
.vehicle[data-live='false'] {
  padding: 3px 8px;
  outline: 1.5px dashed var(--color);
  outline-offset: -3px;
  background: #fff;
  box-shadow: 0 1px 3px rgb(0 0 0 / 35%);
  color: var(--color);
  font-size: 12px;
  line-height: 16px;
}
