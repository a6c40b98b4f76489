import { focusManager } from '@tanstack/react-query';
import type { Point } from '@wagabout/contract';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/app/use-services';
import { useSession } from '@/hooks/app/use-session';
import { createLocationStore, type LocationState } from '@/stores/location-store';

interface PhoneLocation extends LocationState {
  /** Takes a new fix if that is allowed. It never asks. */
  locate(): Promise<Point | null>;
  /** Asks for permission, or opens Settings when the system will not ask again. */
  turnOn(): Promise<Point | null>;
}

export function useLocation(): PhoneLocation {
  const { location, links } = useServices();
  const store = useSession().own(createLocationStore);

  async function locate(): Promise<Point | null> {
    const permission = await location.getPermission();
    if (permission !== store.getState().permission) {
      store.setState({ permission, position: undefined });
    }
    const position = permission === 'granted' ? await location.getPosition() : null;
    store.setState({ position, locatedAt: Date.now() });
    return position;
  }

  async function turnOn(): Promise<Point | null> {
    const permission = await location.getPermission();
    if (permission === 'denied') await links.openSettings();
    if (permission === 'undetermined') await location.requestPermission();
    return locate();
  }

  return { ...useStore(store), locate, turnOn };
}

/** Where the phone is now. Null when location is off or there is no fix. */
export function usePosition(): Point | null {
  return useLocation().position ?? null;
}

/** Takes a fix now and at each return to the foreground, which may be from Settings. */
export function useLocating(): void {
  const store = useSession().own(createLocationStore);
  const locate = useEffectEvent(useLocation().locate);
  useEffect(() => {
    const loseTrack = (): void => store.setState({ locatedAt: null, isOriginCurrent: false });
    void locate();
    const unsubscribe = focusManager.subscribe((isInFront) => {
      if (isInFront) void locate();
      else loseTrack();
    });
    return () => {
      unsubscribe();
      loseTrack();
    };
  }, [store]);
}
