@import 'maplibre-gl/dist/maplibre-gl.css';

/* main.ts sets --surface, --text and --bottom-inset, and each vehicle has its own --color. */

#map {
  position: fixed;
  inset: 0;
  font-family: system-ui, sans-serif;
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
  font-size: 11px;
  line-height: 16px;
  opacity: 0.8;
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
  display: flex;
  align-items: center;
  gap: 4px;
  border-radius: 999px;
  font-weight: 600;
  white-space: nowrap;
  pointer-events: none;
}

.vehicle[data-live='true'] {
  padding: 4px 10px 4px 7px;
  border: 2px solid #fff;
  background: var(--color);
  box-shadow: 0 2px 6px rgb(0 0 0 / 35%);
  color: #fff;
  font-size: 14px;
}

.vehicle[data-live='true']::before {
  width: 16px;
  height: 16px;
  background: url('bus.svg');
  content: '';
}

.vehicle[data-live='false'] {
  padding: 0 5px;
  border: 2px dashed var(--color);
  background: #fff;
  color: var(--color);
  font-size: 12px;
  line-height: 18px;
}
