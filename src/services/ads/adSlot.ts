import type { ComponentType } from 'react';

/** Draws one banner in the layout flow, so that it cannot cover other content. */
export type AdSlot = ComponentType;
