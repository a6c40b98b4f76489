import type { Bounds, Place, PlaceCluster, PlaceMap } from '@wagabout/contract';
import { sumBy } from 'es-toolkit/math/sumBy';
import Supercluster, { type PointFeature } from 'supercluster';
import { ZOOM_RANGE } from '@/services/map';

/** Pins nearer than this many points would overlap. It also keeps a screen to about 100 markers. */
const CLUSTER_RADIUS = 48;

/** A lone place is a cluster of one that knows its place. */
type Member = PlaceCluster & { place?: Place };

function toMember(place: Place): Member {
  const { lat, lng } = place.point;
  return {
    place,
    point: place.point,
    count: 1,
    bounds: { west: lng, south: lat, east: lng, north: lat },
  };
}

function toFeature(member: Member): PointFeature<Member> {
  const { lat, lng } = member.point;
  return {
    type: 'Feature',
    properties: member,
    geometry: { type: 'Point', coordinates: [lng, lat] },
  };
}

function merge(members: Member[]): Member {
  const count = sumBy(members, (member) => member.count);
  const edges = (side: keyof Bounds): number[] => members.map(({ bounds }) => bounds[side]);
  return {
    count,
    point: {
      lat: sumBy(members, (member) => member.point.lat * member.count) / count,
      lng: sumBy(members, (member) => member.point.lng * member.count) / count,
    },
    bounds: {
      west: Math.min(...edges('west')),
      south: Math.min(...edges('south')),
      east: Math.max(...edges('east')),
      north: Math.max(...edges('north')),
    },
  };
}

/** What to draw in a view: the places, and the server's clusters, joined wherever they would overlap. */
export function clusterForView(
  { items, clusters }: PlaceMap,
  view: Bounds,
  zoom: number,
): PlaceMap {
  const index = new Supercluster<Member, object>({
    radius: CLUSTER_RADIUS,
    maxZoom: ZOOM_RANGE.max,
  });
  const members = index
    .load([...items.map(toMember), ...clusters].map(toFeature))
    .getClusters([view.west, view.south, view.east, view.north], zoom)
    .map(({ properties }) =>
      'cluster' in properties
        ? merge(index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties))
        : properties,
    );
  return {
    items: members.flatMap(({ place }) => place ?? []),
    clusters: members.filter(({ place }) => !place),
  };
}
