import type { Point } from '@wagabout/contract';
import { at } from 'es-toolkit';
import KDBush from 'kdbush';

/** Finds the items within so many degrees of a point each way, in the order they were given. */
export type PointIndex<Item> = (point: Point, degrees: number) => Item[];

export function indexPoints<Item extends Point>(items: Item[]): PointIndex<Item> {
  const tree = new KDBush(items.length);
  for (const { lat, lng } of items) tree.add(lng, lat);
  tree.finish();

  return ({ lat, lng }, degrees) => {
    const positions = tree.range(lng - degrees, lat - degrees, lng + degrees, lat + degrees);
    positions.sort((a, b) => a - b);
    return at(items, positions);
  };
}
