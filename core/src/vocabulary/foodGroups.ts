import type { Subject } from './types';

/** No rule names these. Whoever types "berries" or "red meat" means foods that a label calls by other names. */
export const FOOD_GROUPS = {
  berries: {
    groupNames: { en: `berry`, vi: `quả mọng` },
    names: {
      en: `berry, strawberry, raspberry, blueberry, blackberry, cranberry, bilberry, elderberry, blackcurrant, redcurrant`,
      fr: `fraise, framboise, myrtille, mûre, cassis, groseille, canneberge, fruits rouges`,
      de: `beere*, johannisbeere`,
      es: `fresa, frambuesa, arándano, mora?, grosella, frutos rojos`,
      it: `fragola, fragole, lampone, lamponi, mirtillo, mirtilli, ribes, frutti di bosco`,
      vi: `dâu tây/tằm, việt quất, mâm xôi, phúc bồn tử`,
    },
  },
  stone_fruit: {
    groupNames: { en: `stone fruit` },
    names: {
      en: `peach, nectarine, apricot, plum, prune, cherry`,
      fr: `pêche, abricot, pruneau, cerise, mirabelle`,
      de: `pfirsich, aprikose, pflaume, kirsch*`,
      es: `melocotón, durazno, albaricoque, ciruela, cereza`,
      it: `pesche, albicocca, albicocche, prugne, ciliegie, amarene`,
      vi: `đào!, mận!, anh đào`,
    },
    lookalikes: { en: `cherry/plum tomato`, fr: `tomate cerise` },
  },
  legumes: {
    groupNames: { en: `legume, pulse`, vi: `họ đậu, các loại đậu` },
    names: {
      en: `bean, pea, lentil, chickpea, lupin, soy, soya, soybean, peanut, gram flour`,
      fr: `haricot, pois, lentille, soja, arachide, cacahuète`,
      de: `bohne, bohnen, erbse*, linsen, erdnuss, erdnüsse`,
      es: `alubia, judía, frijol, frijoles, garbanzo, lenteja, guisante, cacahuete`,
      it: `fagioli, ceci, lenticchie, piselli, soia, arachidi`,
      vi: `đậu!`,
    },
    lookalikes: { en: `cocoa/cacao/coffee/vanilla bean`, de: `kakao/kaffee bohne/bohnen` },
  },
  nightshades: {
    groupNames: { en: `nightshade` },
    names: {
      en: `tomato, potato, aubergine, eggplant, paprika, chilli, chili, cayenne, capsicum, bell/sweet/red/green pepper`,
      fr: `tomate, pomme de terre, poivron, piment`,
      de: `tomaten, kartoffel`,
      es: `patata, berenjena, pimiento, pimentón`,
      it: `pomodoro, pomodori, patate, melanzane, peperoni, peperoncino`,
      vi: `cà chua/tím, khoai tây, ớt!`,
    },
    lookalikes: { en: `sweet potato` },
  },
  red_meat: {
    groupNames: { en: `meat, red meat, alpha gal`, vi: `thịt, thịt đỏ` },
    names: {
      en: `beef, veal, pork, ham, bacon, lard, lamb, mutton, venison, chorizo, salami`,
      fr: `boeuf, veau, porc, jambon, lardon, agneau`,
      de: `rindfleisch, schwein*, schinken, speck, lammfleisch`,
      es: `vacuno, ternera, cerdo, jamón, cordero`,
      it: `manzo, vitello, maiale, suino, prosciutto, agnello`,
      vi: `heo, lợn!, bò!`,
    },
    implied: { en: `meat`, fr: `viande`, es: `carne`, vi: `thịt!` },
  },
  poultry: {
    groupNames: { en: `meat, poultry`, vi: `thịt, gia cầm` },
    names: {
      en: `poultry, chicken, duck, turkey meat/breast`,
      fr: `volaille, poulet, dinde, canard`,
      de: `geflügel, hähnchen, hühnerfleisch, putenfleisch`,
      es: `pollo, pavo`,
      it: `tacchino`,
      vi: `gà!, vịt!`,
    },
    implied: { en: `turkey` },
  },
} satisfies Record<string, Subject>;
