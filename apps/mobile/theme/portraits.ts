import beagle from '@/assets/portraits/beagle.png';
import borderCollie from '@/assets/portraits/border-collie.png';
import corgi from '@/assets/portraits/corgi.png';
import dachshund from '@/assets/portraits/dachshund.png';
import dalmatian from '@/assets/portraits/dalmatian.png';
import frenchBulldog from '@/assets/portraits/french-bulldog.png';
import goldenRetriever from '@/assets/portraits/golden-retriever.png';
import husky from '@/assets/portraits/husky.png';
import jackRussell from '@/assets/portraits/jack-russell.png';
import labrador from '@/assets/portraits/labrador.png';
import poodle from '@/assets/portraits/poodle.png';
import shibaInu from '@/assets/portraits/shiba-inu.png';

export const portraits = {
  goldenRetriever,
  shibaInu,
  borderCollie,
  beagle,
  frenchBulldog,
  dalmatian,
  poodle,
  husky,
  labrador,
  corgi,
  dachshund,
  jackRussell,
};
