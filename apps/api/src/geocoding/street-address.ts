import type { Point } from '@wagabout/contract';

const COUNTRY = /[\s,]+(u\.?s\.?(a\.?)?|united states( of america)?)$/i;
const POSTCODE = /(?<=^|[\s,]|\b[a-z]{2})(\d{5})(?:[-–\s]?\d{4}|-\d{0,3})?[\s,.]*$|^(\d{3,4})$/i;
const COUNTY = /,[^,\d]+ (county|parish)(?=,|$)/i;
const PO_BOX = /\bp\.? ?o\.? ?box[\s#]*\d+/i;

/** With no house number before it, "FL 32" is Florida and the start of a ZIP code. */
const FLOOR = /\b\d+(st|nd|rd|th) (floor|fl)\b\.?|\bfl(?<=\d.*)\.? \d{1,2}\b/gi;
const UNIT =
  /(\b(apt|apartment|suite|ste|unit|floor|room|rm|bldg|building)\b[.\s#]*|#\s*)([a-z]?-?\d[\w-]*|[a-z])\b/gi;

/** An address that is copied from a maps app begins with the name of what stands there. */
const VENUE_NAME = /^(\D[^,]*)?, ?(?=\d[\w-]* [^,]*[a-z])/i;

/** Such as 12, 12B, 37-12, 12 1/2, or Wisconsin's W156N11500. */
const HOUSE_NUMBER = /^([a-z]?\d[a-z\d-]*(?: \d\/\d)?)[\s,.]+(.+)$/i;

/** A door. Its town, state and postcode are each empty when its source left them out. */
export interface StreetAddress extends Point {
  number: string;
  street: string;
  town: string;
  state: string;
  postcode: string;
}

/** An address taken apart as far as can be done without knowing the streets. */
export interface TypedAddress {
  /** This and the postcode are empty when they were left out. */
  number: string;
  /** The street, town and state. */
  rest: string;
  postcode: string;
}

export function readTypedAddress(text: string): TypedAddress {
  const line = text
    .replace(/\s+/g, ' ')
    .replace(COUNTRY, '')
    .replace(COUNTY, '')
    .replace(PO_BOX, '')
    .replace(FLOOR, '')
    .replace(UNIT, '')
    .trim();
  const [, whole, unfinished] = POSTCODE.exec(line) ?? [];
  const beforePostcode = line.replace(POSTCODE, '');
  const [, number = '', rest = beforePostcode] =
    HOUSE_NUMBER.exec(beforePostcode) ??
    HOUSE_NUMBER.exec(beforePostcode.replace(VENUE_NAME, '')) ??
    [];
  return { number: number.toUpperCase(), rest, postcode: whole ?? unfinished ?? '' };
}

/** Reads "86 Rainey St, Austin, TX 78701", or as much of that as was written. */
export function toStreetAddress(text: string, { lat, lng }: Point): StreetAddress {
  const { number, rest, postcode } = readTypedAddress(text);
  const parts = rest.split(',').map((part) => part.trim());
  const [street = '', ...others] = parts.filter(Boolean);
  const [, town = '', state = ''] = /^(.+) ([A-Z]{2})$/.exec(others.join(' ')) ?? [];
  return { number, street, town, state, postcode, lat, lng };
}
