import { expect, test } from 'vitest';
import { requireDecentWords } from './word-filter.ts';

const DOGS = ['Shih Tzu', 'Shitzu', 'Cocker Spaniel', 'Cockapoo', 'bassett', 'Booboo', 'Shiitake'];
const PEOPLE = ['Dick', 'Dickson', 'Cummings', 'Hancock', 'Annalise', 'Anusha', 'Fagan', 'Fukuda'];
const PLACES = ['Scunthorpe', 'Toppenish', 'Dick’s Drive-In', 'Van Dyke Park', 'Suite 455'];
const TITLES = ['Cocktail hour', 'Kung Fu pups', 'Pussy Willow walk'];
const SPELLINGS = ['Shih-Tzu', 'Shit-zu', 'Cock-a-poo', 'Cocker Spaniel mix'];
const LANDMARKS = ['Gato Negro', 'Dick Nichols Park', 'Dickies Arena', 'Dyke Marsh'];

test.each([...DOGS, ...PEOPLE, ...PLACES, ...TITLES, ...SPELLINGS, ...LANDMARKS])(
  'lets “%s” through',
  (name) => {
    expect(() => requireDecentWords({ name })).not.toThrow();
  },
);

const PLAIN = [
  'Fuck off',
  'shitty dog',
  'asshole',
  'bullshit',
  'Dickhead',
  'cocksucker',
  'bitches',
];
const DISGUISED = ['sh1t', 'a$$hole', 'f*ck', 'fuuuck', 'ｆｕｃｋ', 'xXfuckXx'];

test.each([...PLAIN, ...DISGUISED])('refuses “%s”', (name) => {
  expect(() => requireDecentWords({ name })).toThrow('choose kinder words');
});

test('a real name does not excuse the obscenity beside it', () => {
  expect(() => requireDecentWords({ name: 'Dick the wanker' })).toThrow('choose kinder words');
});
