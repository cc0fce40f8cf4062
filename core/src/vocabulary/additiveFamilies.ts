import type { Subject } from './types';

interface Family extends Subject {
  codes: readonly string[];
}

const family = (codes: string, subject: Subject = { names: {} }): Family => ({
  ...subject,
  codes: codes.split(' ').filter(Boolean),
});

/** Additives that the rules treat as one. A family's own names are those that give no number, such as "sulphites". */
export const ADDITIVE_FAMILIES = {
  tartrazine: family('e102'),
  quinoline_yellow: family('e104'),
  sunset_yellow: family('e110'),
  carmoisine: family('e122'),
  ponceau_4r: family('e124'),
  allura_red: family('e129'),
  titanium_dioxide: family('e171'),
  erythrosine: family('e127'),
  nitrites: family('e249 e250', { names: { en: `nitrite`, de: `nitrit*`, es: `nitrito`, it: `nitriti` } }),
  nitrates: family('e251 e252', {
    names: { en: `nitrate`, de: `nitrat`, es: `nitrato`, it: `nitrati` },
    lookalikes: {
      en: `mononitrate, mono/thiamine/thiamin nitrate, nitrate :, nitrate or/& nitrite added`,
      fr: `nitrate de thiamine, mononitrate`,
      de: `nitrat :`,
      es: `mononitrato, nitrato de tiamina`,
    },
  }),
  potassium_bromate: family('e924 e924a'),
  brominated_oil: family('e443'),
  propylparaben: family('e216 e217'),
  partially_hydrogenated_oil: family('', {
    names: {
      en: `partially/partly/part hydrogenated`,
      fr: `partiellement hydrogéné/hydrogénée`,
      de: `teilweise gehärtet/gehärtetes/gehärtete, teilgehärtet`,
      es: `parcialmente hidrogenado/hidrogenada`,
      it: `parzialmente idrogenato/idrogenati`,
      vi: `hydro hóa một phần`,
    },
  }),
  sulphites: family('e220 e221 e222 e223 e224 e225 e226 e227 e228', {
    names: {
      en: `sulphite, sulfite, bisulphite, bisulfite, metabisulphite, metabisulfite, disulphite, disulfite, sulphiting, sulfiting`,
      de: `sulfit*, geschwefelt`,
      es: `sulfito, bisulfito, metabisulfito`,
      it: `solfiti, solfito, metabisolfito`,
    },
    lookalikes: {
      en: `sulphite/sulfite ammonia`,
      fr: `sulfite d'ammonium, sulfite caustique`,
      de: `ammoniumsulfit, ammonsulfit, ungeschwefelt`,
      es: `sulfito amónico`,
    },
  }),
  phosphates: family('e338 e339 e340 e341 e343 e450 e451 e452', {
    names: { en: `phosphate, orthophosphate`, de: `phosphat`, es: `fosfato`, it: `fosfati`, vi: `photphat` },
    lookalikes: {
      en: `distarch/starch/monostarch/ascorbyl/riboflavin/ferric/iron phosphate/orthophosphate/pyrophosphate`,
      fr: `phosphate de diamidon`,
      de: `distärkephosphat`,
      es: `fosfato de dialmidón`,
    },
  }),
  glutamates: family('e620 e621 e622 e623 e624 e625'),
  benzoates: family('e210 e211 e212 e213'),
  carrageenan: family('e407 e407a'),
  brown_ht: family('e155'),
  sucrose_esters: family('e473'),
  stearoyl_lactylates: family('e481 e482'),
  ammonia_caramel: family('e150c e150d'),
  bha: family('e320'),
  bht: family('e321'),
  tbhq: family('e319'),
  aluminium: family('e173 e520 e521 e522 e523 e541 e554 e555'),
  aspartame: family('e951 e962'),
  acesulfame_k: family('e950'),
  cyclamate: family('e952'),
  saccharin: family('e954'),
  sucralose: family('e955'),
  stevia: family('e960 e960a e960b e960c e960d'),
  neotame: family('e961'),
  advantame: family('e969'),
  intense_sweeteners: family('e950 e951 e952 e954 e955 e960 e961 e962 e969', {
    names: { en: `sweetener` },
    groupNames: { en: `sweetener, artificial sweetener`, vi: `chất tạo ngọt, đường hóa học` },
  }),
  synthetic_colours: family('e102 e104 e110 e122 e123 e124 e127 e129 e131 e132 e133 e142 e143 e151 e155', {
    names: { en: `artificial color/colour/coloring/colouring` },
    groupNames: { en: `artificial color, artificial colour, food dye, food coloring, food colouring`, vi: `phẩm màu` },
  }),
  potassium_additives: family(
    'e202 e212 e224 e228 e249 e252 e261 e283 e326 e332 e336 e337 e340 e351 e357 e402 e501 e508 e515 e525 e577 e622',
    { names: { en: `salt substitute, potassium salt` } },
  ),
} satisfies Record<string, Family>;

export type AdditiveFamily = keyof typeof ADDITIVE_FAMILIES;

const familiesByCode = new Map<string, AdditiveFamily[]>();
for (const [id, { codes }] of Object.entries(ADDITIVE_FAMILIES)) {
  for (const code of codes) familiesByCode.set(code, [...(familiesByCode.get(code) ?? []), id as AdditiveFamily]);
}

export const familiesOf = (code: string): readonly AdditiveFamily[] => familiesByCode.get(code) ?? [];
