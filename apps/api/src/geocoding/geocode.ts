import type { GeocodeQuery, GeocodeResult, Page } from '@wagabout/contract';
import { wholeList } from '../platform/database/paging.ts';
import type { Viewer } from '../platform/viewer.ts';
import { loadGazetteer, type Gazetteer } from './gazetteer.ts';
import { findPostcodes } from './postcodes.ts';
import { matchTowns, rankTowns, toTownResult, type TownMatch } from './towns.ts';
import { readTypedAddress, type TypedAddress } from './typed-address.ts';

const MAX_RESULTS = 8;

/** Bounds the work on a long text. */
const MAX_WORDS_IN_TOWN_AND_STATE = 7;

/** The towns that the words name, or else the ones that they end with, after a street or venue. */
function townsIn(gazetteer: Gazetteer, { number, words }: TypedAddress): TownMatch[] {
  let matches = number ? [] : matchTowns(gazetteer, words);
  let start = Math.max(1, words.length - MAX_WORDS_IN_TOWN_AND_STATE);
  for (; matches.length === 0 && start < words.length; start++) {
    matches = matchTowns(gazetteer, words.slice(start)).filter((match) => match.isWholeName);
  }
  return matches;
}

export async function geocode(
  { origin }: Viewer,
  { q }: GeocodeQuery,
): Promise<Page<GeocodeResult>> {
  const gazetteer = await loadGazetteer();
  const typed = readTypedAddress(q);
  const areas = [
    ...findPostcodes(gazetteer, typed.postcode, origin),
    ...rankTowns(townsIn(gazetteer, typed), origin).map(toTownResult),
  ];
  return wholeList(areas.slice(0, MAX_RESULTS));
}
