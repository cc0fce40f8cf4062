import type { Subject } from './types';

/** Wording that changes what the names around it mean. */
export const CUES = {
  /** The rest of the sentence is a "may contain" warning. */
  precaution: {
    names: {
      en: `may/might/can/could contain/include, may also contain, may content/contains, trace, facility, factory, equipment, premises, same/shared line, production line, plant/bakery/kitchen/environment/site/line that/which/where/handling, also handles/processes/uses/packs, not suitable for, unsuitable for, cross contamination/contact, cannot guarantee, can not guarantee, workshop`,
      fr: `contenir, présence possible/éventuelle/fortuite, atelier, usine, établissement qui`,
      de: `kann, können, spuren, spur, betrieb`,
      es: `contener, traza, instalación, instalaciones, equipo, planta/línea/fábrica que/donde, líneas que`,
      it: `contenere, tracce, traccia, stabilimento`,
      vi: `có thể chứa/có/lẫn, dây chuyền, nhà máy có, dấu vết, lượng nhỏ`,
      other: `pode conter, traços, kan sporen, może zawierać`,
    },
    lookalikes: { en: `trace mineral/element`, de: `spurenelement` },
  },
  /** The sentence up to here was one. */
  precautionAfter: { names: { en: `may be present`, de: `enthalten sein` } },
  /** The rest of the sentence is the maker's statement of allergens. */
  contains: {
    names: {
      en: `contain, allergen, allergy advice/information`,
      fr: `contient, allergène`,
      de: `enthält`,
      es: `contiene, alérgeno`,
      it: `allergeni`,
      vi: `chứa!, có chứa`,
    },
    lookalikes: {
      en: `contain less/one/two/not/up, may/might/can/could/not/also contain, contain only`,
      fr: `contient moins`,
      es: `contiene menos`,
    },
  },
  heading: {
    names: {
      en: `ingredient, composition, material`,
      de: `zutaten, inhaltsstoffe`,
      es: `ingrediente`,
      it: `ingredienti`,
      vi: `thành phần, nguyên liệu, chất liệu`,
    },
  },

  /** Denies the name before it. */
  denyPrevious: {
    names: { en: `free`, de: `frei, freie, freier, freies, freien, freiem` },
    lookalikes: { en: `free range/run/from/of/flow/flowing/roaming`, de: `frei von, freiland, freilandhaltung` },
  },
  /** Denies the name after it. */
  denyNext: {
    names: {
      en: `no?, non?, without, zero`,
      fr: `sans, ni?`,
      de: `ohne, kein, keine`,
      es: `sin`,
      it: `senza`,
      vi: `không`,
    },
  },
  /** Denies the name after it, and the rest of its list. */
  denyList: {
    names: {
      en: `free from/of, not contain, doesn't contain, contain no, made without`,
      fr: `ne contient pas/ni/aucun, exempt/exempte de/d`,
      de: `frei von, enthält kein/keine`,
      es: `no contiene, libre/exento de`,
      it: `non contiene, privo/priva di`,
      vi: `không chứa/có, sản phẩm không chứa/có, sản phẩm này không chứa/có`,
    },
  },
  /** No denial counts in the rest of the sentence. */
  doubt: {
    names: {
      en: `cannot/not/unable guarantee/guaranteed/certified/ensure/suitable/free, can't guarantee, unable to guarantee, not a/an/be, may not, no guarantee, almost, virtually`,
      fr: `non/pas garanti/garantir/certifié, pas sans, presque`,
      de: `nicht, fast`,
      es: `no se/podemos garantiza/garantizar/puede, no es/apto, casi`,
      it: `non garantito/adatto, quasi`,
      vi: `không đảm/bảo bảo/đảm`,
    },
  },

  /** The list is somewhere else. */
  elsewhere: {
    names: {
      en: `see/check pack/packaging/package/label/photo/picture/image/back/individual/inside/below/above/website/wrapper, see/check the/on pack/packaging/package/label/photo/back, refer to, not available/listed/provided, unknown, continued`,
      fr: `voir emballage/photo/étiquette/dos, voir sur/l/au, non disponible/renseigné, inconnu`,
      de: `siehe verpackung/packung/etikett/foto/rückseite, unbekannt`,
      es: `ver envase/etiqueta/foto/empaque`,
      it: `vedi confezione/etichetta/foto`,
      vi: `xem trên/bao/nhãn`,
    },
  },
  /** Something made to a recipe. With no list after it, the text is only the product's name. */
  recipe: {
    names: {
      en: `chocolate, bar, crisps, cake, cookie, biscuit, candy, snack, pizza, soup, sauce, dessert, pie, sandwich, drink, spread, sausage`,
      fr: `chocolat, gâteau, bonbon, soupe, boisson`,
      de: `schokolade, kuchen, keks, suppe, wurst`,
      es: `galleta, pastel, sopa, salsa`,
      it: `cioccolato, biscotti, torta`,
      vi: `bánh, kẹo`,
    },
  },
  /** Both an ingredient and a row of the nutrition table. */
  nutrient: {
    names: {
      en: `protein, fat, sugar, salt, fibre, fiber, sodium`,
      fr: `protéine, sucre, sel`,
      de: `fett, zucker, salz`,
    },
  },
  /** Only ever a row of the nutrition table. */
  nutrition: {
    names: {
      en: `energy, kcal, kj, calories, carbohydrate, saturates, saturated, nutrition, serving, cholesterol`,
      fr: `énergie, glucides, nutritionnelles`,
      de: `brennwert, kohlenhydrate, nährwerte`,
      es: `energético, carbohidratos, hidratos`,
      it: `energia, carboidrati`,
      vi: `năng lượng, dinh dưỡng`,
    },
  },
} satisfies Record<string, Subject>;

const words = (list: string): ReadonlySet<string> => new Set(list.split(/\s/));

/** Beside the name of a dish, these leave only its taste. Without accents. */
export const FLAVOUR_WORDS = words(
  'flavour flavor flavouring flavoring flavoured flavored arome saveur gout aroma geschmack sabor gusto huong',
);

/** Beside "flour" or "pasta", these do not say what it is made from. Without accents. */
export const SOURCELESS_WORDS =
  words(`organic whole wholegrain grain strong fortified refined fine fresh dried cooked egg
calcium carbonate iron niacin with bio biologique complete completes complet fraiches cuites aux oeufs vollkorn type typ integral
ecologica enriquecida fortificada fuerza de integrale biologica manitoba grattugiato`);

/** The small words between the names of one denial, without accents. */
export const LINK_WORDS = {
  and: words('and & et und y e va'),
  or: words('or nor ou ni oder noch o ne hoac hay'),
  filler: words('any added de d du des ajoute zugesetzte'),
};
