import type { GeocodeQuery, GeocodeResult, Page } from '@wagabout/contract';
import type { Context } from '../platform/context.ts';
import { wholeList } from '../platform/database/paging.ts';
import type { Viewer } from '../platform/viewer.ts';
import { findAddresses } from './addresses.ts';
import { loadGazetteer } from './gazetteer.ts';
import { findPostcodes } from './postcodes.ts';
import { addressWordsOf } from './spellings.ts';
import { readTypedAddress } from './street-address.ts';
import { townsIn } from './town-match.ts';
import { rankTowns, toTownResult } from './towns.ts';

const MAX_RESULTS = 8;

/** An address that is not known still gives its ZIP code and town, for the owner to set a pin. */
export async function geocode(
  { db }: Context,
  { origin }: Viewer,
  { q, scope }: GeocodeQuery,
): Promise<Page<GeocodeResult>> {
  const gazetteer = await loadGazetteer();
  const typed = readTypedAddress(q);
  const { matches, wordCount } = townsIn(gazetteer, typed);
  const towns = rankTowns(matches, origin).slice(0, MAX_RESULTS);

  const wanted = { ...typed, words: addressWordsOf(typed.rest), towns, townWordCount: wordCount };
  const results = [
    ...(scope === 'all' ? await findAddresses(db, gazetteer, wanted, origin) : []),
    ...findPostcodes(gazetteer, typed.postcode, origin),
    ...towns.map(toTownResult),
  ];
  return wholeList(results.slice(0, MAX_RESULTS));
}
