import { addPlace, confirmPlace } from '@wagabout/api/places/places';
import { verifyPlace } from '@wagabout/api/places/review';
import { suggestEdit } from '@wagabout/api/places/suggested-edits';
import type { Context } from '@wagabout/api/platform/context';
import type { Amenity, PlaceCategory, SuggestedEditFields } from '@wagabout/contract';
import { actAs, DAY, minutesAgo } from './acting.ts';
import { CITY, fromDowntown } from './city.ts';

type SamplePlace = [
  name: string,
  category: PlaceCategory,
  street: string,
  kmEast: number,
  kmNorth: number,
  policy: string,
  amenities: Amenity[],
];

// prettier-ignore
const VERIFIED: SamplePlace[] = [
  ['Cedar Creek Dog Run', 'park', '410 Cedar St', -0.7, 0.4, 'Off leash inside the fence, 6 AM to 10 PM. Separate side for small dogs.', ['off_leash_area', 'fenced', 'water_bowls', 'waste_bags']],
  ['Lakeside Park', 'park', '900 Shoreline Dr', -0.3, -0.85, 'Off leash on the great lawn. Leashes on along the trail and the boat ramp.', ['off_leash_area', 'waste_bags']],
  ['Good Boy Coffee', 'cafe', '86 Rainey St', 0.05, 0.9, 'Leashed dogs welcome on the patio.', ['water_bowls', 'patio']],
  ['The Thirsty Hound', 'bar', '1120 E 6th St', 1.1, 0.25, 'Dogs welcome inside and in the yard until 10 PM. Bring proof of vaccines on your first visit.', ['water_bowls', 'indoor_allowed', 'patio', 'fenced']],
  ['The Bluebonnet Hotel', 'hotel', '1400 West Ave', -1.15, 1.15, 'Two dogs a room, any size, for $35 a stay. Beds and bowls at the front desk.', ['water_bowls', 'treats', 'indoor_allowed']],
  ['Tacos y Perros', 'restaurant', '705 E Cesar Chavez St', 0.75, -0.55, 'Leashed dogs at any outdoor table. Ask for the plain chicken taco.', ['water_bowls', 'patio']],
  ['Riverbend Animal Clinic', 'vet', '210 Barton Springs Rd', -0.2, -1.9, 'Walk-ins until 6 PM. Nervous dogs can wait in the car and come in by the side door.', ['treats', 'indoor_allowed']],
  ['Fetch Supply Co.', 'store', '1500 Red River St', 0.85, 1.4, 'Leashed dogs welcome in every aisle. Self-serve wash at the back.', ['treats', 'indoor_allowed', 'waste_bags']],
  ['Market Hall Espresso', 'cafe', '1500 Red River St', 0.85, 1.4, 'Dogs welcome at the counter and the courtyard tables.', ['water_bowls', 'indoor_allowed', 'patio']],
  ['Old Mill Sculpture Garden', 'other', '38 Mill Ln', -1.2, -0.3, 'Leashed dogs on the paths. Not inside the gallery.', ['waste_bags']],
  ['Pecan Grove Dog Park', 'park', '2200 Pecan Grove Rd', 2.6, 1.8, 'Off leash from dawn to dusk. Closed Tuesday mornings for mowing.', ['off_leash_area', 'fenced', 'water_bowls', 'waste_bags']],
  ['Limestone Greenbelt', 'park', '3100 Quarry Trail', -3.4, -2.2, 'Leashes required on the whole trail. Dogs may swim below the second crossing.', ['waste_bags']],
  ['Mockingbird Meadow', 'park', '4700 Meadow Ln', 0.4, 4.8, '', []],
  ['Southside Bark Yard', 'park', '5200 S 1st St', -1.1, -5.4, 'Off leash, with an agility course. No food inside the gate.', ['off_leash_area', 'fenced']],
  ['Armadillo Flats', 'park', '7600 Prairie Rd', 7.1, -1.9, 'Forty open acres, off leash. There is no fence, so bring a good recall.', ['off_leash_area', 'waste_bags']],
  ['Slow Sunday Roasters', 'cafe', '1810 S Lamar Blvd', -2.1, -1.8, 'Calm dogs welcome inside. Free whipped cream cup with any order.', ['treats', 'indoor_allowed', 'water_bowls']],
  ['Porch Light Cafe', 'cafe', '4300 Duval St', 1.2, 3.9, 'Dogs on the porch only. Order at the window.', ['patio', 'water_bowls']],
  ['Little Fox Bakery', 'cafe', '2406 Manor Rd', 2.7, 2, 'Leashed dogs in the garden. The peanut butter bones are for them.', ['treats', 'patio']],
  ['Smoke & Bone Barbecue', 'restaurant', '2900 E 7th St', 3.1, -0.6, 'Dogs welcome at the picnic tables. Please don’t hand out rib bones.', ['patio', 'water_bowls']],
  ['Juniper Table', 'restaurant', '1600 S Congress Ave', -0.6, -2.5, 'Leashed dogs on the terrace. Mention your dog when you book.', ['patio']],
  ['Nonna Lupa Pizza', 'restaurant', '3500 Guadalupe St', 0.3, 3.4, 'Dogs welcome on the covered patio, which has fans in summer.', ['patio', 'water_bowls', 'treats']],
  ['Green Gate Diner', 'restaurant', '2500 Lake Austin Blvd', -3.2, 1.3, 'One dog a table on the deck.', ['patio']],
  ['Long Leash Brewing', 'bar', '4400 E 5th St', 4.2, -1.3, 'Off leash in the fenced yard, on leash in the taproom.', ['off_leash_area', 'fenced', 'indoor_allowed', 'water_bowls']],
  ['Firefly Beer Garden', 'bar', '6100 Burnet Rd', -0.4, 6.6, 'Leashed dogs welcome, except on live music nights.', ['patio', 'water_bowls']],
  ['Live Oak Motor Court', 'hotel', '2800 S Congress Ave', -0.9, -3.7, 'Dogs stay free. Don’t leave them alone in the room.', ['indoor_allowed', 'fenced', 'waste_bags']],
  ['Hilltop Lodge', 'hotel', '5400 Ridge Rd', -6.2, 3.8, 'Dogs up to 60 pounds in the ground-floor cabins, for $25 a night.', ['indoor_allowed', 'treats']],
  ['Dog-Eared Books', 'store', '620 W 29th St', -0.2, 2.9, 'Well-behaved dogs welcome. A shop cat lives upstairs.', ['indoor_allowed', 'treats']],
  ['Sprout Garden Center', 'store', '3300 Bee Cave Rd', -4.9, -0.2, 'Leashed dogs welcome. Keep them away from the sago palms.', ['indoor_allowed', 'water_bowls']],
  ['Night Owl Emergency Vet', 'vet', '5000 Airport Blvd', 2.5, 4.9, 'Open all night. Call from the parking lot and a nurse will meet you.', ['indoor_allowed', 'water_bowls']],
  ['Paddle Pup Rentals', 'other', '2100 Shoreline Dr', 2, -2.2, 'Dogs ride free on boards and canoes. Life jackets in every size.', ['water_bowls']],
];

// prettier-ignore
const PENDING: SamplePlace[] = [
  ['Corner Pocket Park', 'park', '1900 Nueces St', -0.45, 1.75, 'Small fenced lawn. Off leash before 9 AM.', ['fenced', 'off_leash_area']],
  ['Two Spoons Creamery', 'cafe', '300 E Riverside Dr', 0.6, -2, 'Dogs welcome on the benches out front. They sell a frozen yogurt for dogs.', ['treats', 'patio']],
  ['The Back Forty', 'bar', '1700 E 12th St', 2, 0.9, 'Leashed dogs in the backyard.', ['patio']],
  ['Eastside Pet Wellness', 'vet', '3600 Govalle Ave', 4, 0.3, 'By appointment. Low-cost vaccines on Saturdays.', ['indoor_allowed', 'treats']],
  ['Suds Dog Wash', 'other', '2300 S Lamar Blvd', -2.5, -2.6, 'Self-serve tubs, with towels and shampoo included.', ['indoor_allowed']],
];

const SUGGESTED_EDITS: Record<string, SuggestedEditFields> = {
  'Mockingbird Meadow': {
    policy: 'Leashed dogs on the loop trail. Off leash in the north field.',
    amenities: ['off_leash_area', 'waste_bags'],
  },
};

async function addAs(context: Context, owner: string, sample: SamplePlace): Promise<string> {
  const [name, category, street, kmEast, kmNorth, policy, amenities] = sample;
  const where = { address: `${street}, ${CITY}`, point: fromDowntown(kmEast, kmNorth) };
  const author = await actAs(context, owner);
  return (await addPlace(context, author, { name, category, policy, amenities, ...where })).id;
}

export async function addPlaces(context: Context): Promise<void> {
  const staff = await actAs(context, 'Morgan');
  const regular = await actAs(context, 'Hannah');

  for (const [index, sample] of VERIFIED.entries()) {
    const id = await addAs(minutesAgo(context, 60 * DAY), 'Marcus', sample);
    await verifyPlace(minutesAgo(context, 59 * DAY - index), staff, id);
    const edit = SUGGESTED_EDITS[sample[0]];
    if (edit) await suggestEdit(minutesAgo(context, 95), regular, id, edit);
    else await confirmPlace(minutesAgo(context, (3 + index) * DAY), regular, id);
  }
  for (const [index, sample] of PENDING.entries()) {
    await addAs(minutesAgo(context, 20 + index * 130), index === 0 ? 'Sam' : 'Jordan', sample);
  }
}

export async function placeIdOf({ db }: Context, name: string): Promise<string> {
  const place = db.selectFrom('places').select('id').where('name', '=', name);
  return (await place.executeTakeFirstOrThrow()).id;
}
