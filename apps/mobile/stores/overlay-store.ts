import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { IconName } from '@/theme/icons';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface MenuItem {
  label: string;
  icon?: IconName;
  destructive?: boolean;
}

/** An item that does something once it is picked. */
export interface MenuAction extends MenuItem {
  run(): void | Promise<void>;
}

export interface Menu {
  title: string;
  items: MenuItem[];
}

/** What is showing over the screen. Hooks ask here, and `Overlays` draws it. */
export interface OverlayState {
  /** How many sheets and dialogs are open, a screen's own included. */
  layerCount: number;
  toast: { message: string } | null;
  question: (Question & { answer(confirmed: boolean): void }) | null;
  menu: (Menu & { answer(index: number | null): void }) | null;
}

export const OverlayStoreContext = createContext<StoreApi<OverlayState> | null>(null);

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>(() => ({
    layerCount: 0,
    toast: null,
    question: null,
    menu: null,
  }));
}
