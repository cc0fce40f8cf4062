import type { SampleFacts } from './sample';

export const TOYS = {
  boraxSlime: {
    number: 201,
    name: 'Glitter slime',
    packSize: '120 g',
    kinds: ['toys', 'modelling-toys', 'slimes'],
    ingredients: 'Water, polyvinyl alcohol, glycerin, borax, mica, pigment.',
  },
  starchSlime: {
    number: 202,
    name: 'Starch slime',
    packSize: '120 g',
    kinds: ['toys', 'modelling-toys', 'slimes'],
    ingredients: 'Water, corn starch, glycerin, xanthan gum, mica, pigment.',
  },
  playDough: {
    number: 203,
    name: 'Play dough',
    packSize: '4 × 100 g',
    kinds: ['toys', 'modelling-toys', 'play-doughs'],
    ingredients: 'Water, wheat flour, salt, sunflower oil, citric acid, pigment.',
  },
  woodenBlocks: {
    number: 204,
    name: 'Wooden blocks',
    packSize: '30 pieces',
    kinds: ['toys', 'building-blocks'],
    ingredients: 'Beech wood, water-based paint.',
  },
} satisfies Record<string, SampleFacts>;
