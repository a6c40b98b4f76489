export type InTurn = (key: string, work: () => Promise<void>) => void;

/** Runs work under one key in sequence, and different keys side by side. Work must not reject. */
export function createTurns(): InTurn {
  const lastTurns = new Map<string, Promise<void>>();
  return (key, work) => {
    const turn = (lastTurns.get(key) ?? Promise.resolve()).then(work).then(() => {
      if (lastTurns.get(key) === turn) lastTurns.delete(key);
    });
    lastTurns.set(key, turn);
  };
}
