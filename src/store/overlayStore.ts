import { createContext, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

interface OverlayState {
  /** Open sheets by ID, the top one last. */
  sheets: ReadonlyMap<string, { content: ReactNode; isScreenFocused: boolean }>;
  /** Heights, by ID, of the bars at the bottom of the focused screen. */
  bottomBarHeights: ReadonlyMap<string, number>;
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>(() => ({ sheets: new Map(), bottomBarHeights: new Map() }));
}

/** The default store serves screens outside `SheetProvider`, which have bars but no sheets. */
export const OverlayContext = createContext(createOverlayStore());

export function omitKey<Value>(map: ReadonlyMap<string, Value>, omittedKey: string): Map<string, Value> {
  return new Map([...map].filter(([key]) => key !== omittedKey));
}

export function selectTopSheetId({ sheets }: OverlayState): string | undefined {
  return [...sheets].filter(([, sheet]) => sheet.isScreenFocused).pop()?.[0];
}

export function selectBottomBarHeight({ bottomBarHeights }: OverlayState): number {
  return [...bottomBarHeights.values()].reduce((total, height) => total + height, 0);
}
