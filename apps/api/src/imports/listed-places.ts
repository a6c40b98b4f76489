import { amenitySchema, wordsOf, type Amenity } from '@wagabout/contract';
import { fieldReader, type Columns } from './columns.ts';
import { LOCALITY_COLUMNS, toPostcode } from './locality-columns.ts';
import { categoryNamedIn, joinAddress, type PlaceDescription } from './place-description.ts';
import { Skip, type LeaveOut, type SourceRecord } from './source-record.ts';

export const NAME_COLUMN = {
  name: [/^name$/, /(place|park|site|facility|business)name$/, /name$/, /^title$/],
};

const readFields = fieldReader({
  ...NAME_COLUMN,
  category: [/^category$/, /^(type|kind)$/],
  street: [/^(street|full)?address$/],
  ...LOCALITY_COLUMNS,
  policy: [/^(pet|dog)?policy$/],
  amenities: [/^amenit(y|ies)$/],
  dogsAllowed: [/^(dog|pet)s?(allowed|friendly)?$/],
  /** Parks departments list their off-leash areas (OLAs) under columns like these. */
  dogArea: [/^(ola(name|type)|dog(area|run)[nt])/],
});

/** Each is the name of a yes-or-no column, and of an entry in an amenities column. */
const AMENITY_NAMES: Columns<Amenity> = {
  water_bowls: [/^(dog)?waterbowls?$/],
  treats: [/^(dog)?treats?$/],
  indoor_allowed: [/^(indoors?|inside)(allowed)?$/],
  patio: [/^patio$/, /^outdoorseating$/],
  off_leash_area: [/^offleash(area)?$/],
  fenced: [/^(fully)?fenced(in)?$/],
  waste_bags: [/^(waste|poop)bags?$/],
};
const readAmenityColumns = fieldReader(AMENITY_NAMES);

const YES = /^(y|yes|true|1|x)$/i;
const NO = /^(n|no|false|0)$/i;
const NAME_OF_A_PARK = /\b(park$|dog (park|run)|off.leash)/i;

function amenitiesIn(list: string, leaveOut: LeaveOut): Amenity[] {
  return list.split(/[,;|/&]| and /i).flatMap((entry) => {
    const key = wordsOf(entry).join('');
    const amenity = amenitySchema.options.find((one) =>
      AMENITY_NAMES[one].some((name) => name.test(key)),
    );
    if (key && !amenity) leaveOut(`unknown amenity "${entry.trim()}"`);
    return amenity ?? [];
  });
}

function amenityColumnsOf(record: SourceRecord): Amenity[] {
  const columns = readAmenityColumns(record);
  return amenitySchema.options.filter((amenity) => YES.test(columns[amenity]));
}

export function soundsLikeAPark({ name, amenities }: PlaceDescription): boolean {
  return NAME_OF_A_PARK.test(name) || amenities.includes('off_leash_area');
}

/** Reads a row of a list in which every place welcomes dogs, such as a city's open data. */
export function describeListedPlace(record: SourceRecord, leaveOut: LeaveOut): PlaceDescription {
  const fields = readFields(record);
  if (NO.test(fields.dogsAllowed)) throw new Skip('dogs are not allowed');

  const category = categoryNamedIn(fields.category);
  if (fields.category && !category) leaveOut(`unknown category "${fields.category}"`);

  const amenities = [...amenityColumnsOf(record), ...amenitiesIn(fields.amenities, leaveOut)];
  return {
    name: fields.name,
    category,
    address: joinAddress(fields.street, fields.town, fields.state, toPostcode(fields.postcode)),
    policy: fields.policy,
    amenities: fields.dogArea ? [...amenities, 'off_leash_area'] : amenities,
  };
}
