import type { SampleFacts } from './sample';

export const COSMETICS = {
  retinolCream: {
    number: 101,
    name: 'Retinol night cream',
    packSize: '50 ml',
    kinds: ['face', 'facial-creams'],
    ingredients:
      'Aqua, Glycerin, Caprylic/Capric Triglyceride, Cetearyl Alcohol, Squalane, Retinol, Tocopherol, Xanthan Gum.',
  },
  plainCream: {
    number: 102,
    name: 'Fragrance-free face cream',
    packSize: '50 ml',
    kinds: ['face', 'facial-creams'],
    ingredients: 'Aqua, Glycerin, Caprylic/Capric Triglyceride, Cetearyl Alcohol, Squalane, Panthenol, Xanthan Gum.',
  },
  almondLotion: {
    number: 103,
    name: 'Almond body lotion',
    packSize: '250 ml',
    kinds: ['body', 'body-milks'],
    ingredients: 'Aqua, Prunus Amygdalus Dulcis (Sweet Almond) Oil, Glycerin, Cetearyl Alcohol, Tocopherol, Parfum.',
  },
  aloeLotion: {
    number: 104,
    name: 'Aloe body lotion',
    packSize: '250 ml',
    kinds: ['body', 'body-milks'],
    ingredients:
      'Aqua, Glycerin, Helianthus Annuus Seed Oil, Cetearyl Alcohol, Aloe Barbadensis Leaf Juice, Xanthan Gum.',
  },
  shampoo: {
    number: 105,
    name: 'Mild shampoo',
    packSize: '300 ml',
    kinds: ['hair', 'shampoos'],
    ingredients: 'Aqua, Coco-Glucoside, Glycerin, Sodium Chloride, Panthenol, Citric Acid.',
  },
} satisfies Record<string, SampleFacts>;
