import type { ComponentType } from 'react';

/** Draws one banner that fills its parent. The parent clips anything outside its bounds. */
export type AdSlot = ComponentType;
