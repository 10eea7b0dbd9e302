import { createContext } from 'react';

/** `covered` is drawn but unreachable by touch and screen reader; `hidden` is not drawn either. */
export type LayerState = 'active' | 'covered' | 'hidden';

/** The state of the nearest `Layer`, or of an outer one that is not active. */
export const LayerContext = createContext<LayerState>('active');
