const MIXED_BREED = 'Mixed breed';
const MAX_SUGGESTIONS = 4;

// prettier-ignore
const BREEDS = [
  'Labrador Retriever', 'French Bulldog', 'Golden Retriever', 'German Shepherd', 'Poodle',
  'Akita', 'Alaskan Malamute', 'American Bulldog', 'American Pit Bull Terrier',
  'American Staffordshire Terrier', 'Australian Cattle Dog', 'Australian Shepherd', 'Basenji',
  'Basset Hound', 'Beagle', 'Belgian Malinois', 'Bernedoodle', 'Bernese Mountain Dog',
  'Bichon Frise', 'Bloodhound', 'Border Collie', 'Boston Terrier', 'Boxer', 'Brittany',
  'Bull Terrier', 'Bulldog', 'Cairn Terrier', 'Cane Corso', 'Catahoula Leopard Dog',
  'Cavalier King Charles Spaniel', 'Cavapoo', 'Chihuahua', 'Chow Chow', 'Cockapoo',
  'Cocker Spaniel', 'Collie', 'Coonhound', 'Corgi', 'Dachshund', 'Dalmatian', 'Doberman Pinscher',
  'English Springer Spaniel', 'German Shorthaired Pointer', 'Goldendoodle', 'Great Dane',
  'Great Pyrenees', 'Greyhound', 'Havanese', 'Irish Setter', 'Irish Wolfhound',
  'Italian Greyhound', 'Jack Russell Terrier', 'Labradoodle', 'Lhasa Apso', 'Maltese', 'Maltipoo',
  'Mastiff', 'Miniature Pinscher', 'Miniature Schnauzer', 'Newfoundland', 'Papillon', 'Pekingese',
  'Pomeranian', 'Portuguese Water Dog', 'Pug', 'Rat Terrier', 'Rhodesian Ridgeback', 'Rottweiler',
  'Saint Bernard', 'Samoyed', 'Scottish Terrier', 'Shar-Pei', 'Shetland Sheepdog', 'Shiba Inu',
  'Shih Tzu', 'Siberian Husky', 'Vizsla', 'Weimaraner', 'West Highland White Terrier', 'Whippet',
  'Yorkshire Terrier',
];

/** "Mixed breed" comes first. There are none once the text is a breed's whole name. */
export function suggestBreeds(typed: string): string[] {
  if (typed === MIXED_BREED || BREEDS.includes(typed)) return [];
  const text = typed.trim().toLowerCase();
  const matches = BREEDS.filter((breed) => breed.toLowerCase().includes(text));
  return [MIXED_BREED, ...matches].slice(0, MAX_SUGGESTIONS);
}
