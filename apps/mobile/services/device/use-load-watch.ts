import { useEffect, useEffectEvent, useState } from 'react';

const GRACE_MS = 5000;

interface LoadWatch {
  noteError(): void;
  noteLoaded(): void;
}

/** Mapbox reports each lost tile as an error. The map has failed only if it then does not load. */
export function useLoadWatch(onFailed?: () => void): LoadWatch {
  const [hasError, setHasError] = useState(false);
  const [hasLoaded, setHasLoaded] = useState(false);
  const fail = useEffectEvent(() => onFailed?.());

  useEffect(() => {
    if (!hasError || hasLoaded) return;
    const timer = setTimeout(() => fail(), GRACE_MS);
    return () => clearTimeout(timer);
  }, [hasError, hasLoaded]);

  return { noteError: () => setHasError(true), noteLoaded: () => setHasLoaded(true) };
}
