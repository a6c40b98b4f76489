/** Android cannot read back a stored value of more than about 2 MB. */
export const MAX_STORED_BYTES = 1_500_000;

/** The items that fit when written as JSON. Earlier ones get the room first. */
export function takeWhatFits<Item>(items: Item[], maxBytes: number): Item[] {
  const encoder = new TextEncoder();
  const taken: Item[] = [];
  let bytesLeft = maxBytes;
  for (const item of items) {
    const bytes = encoder.encode(JSON.stringify(item)).length;
    if (bytes > bytesLeft) continue;
    taken.push(item);
    bytesLeft -= bytes;
  }
  return taken;
}
