import type { Subject } from './types';

/** What the rules for pregnancy, age and kidney disease look for in a food. */
export const FOOD_SUBSTANCES = {
  honey: {
    names: {
      en: `honey~, honeycomb`,
      fr: `miel`,
      de: `honig*`,
      it: `miele`,
      vi: `mật ong`,
      inci: `mel?`,
      other: `honing, miód`,
    },
    lookalikes: { en: `honeydew, honeysuckle, honeybush`, de: `honigmelone`, es: `miel de caña/agave/maíz/maple` },
  },
  star_fruit: {
    names: {
      en: `star fruit, starfruit, carambola`,
      fr: `carambole`,
      de: `sternfrucht, karambole`,
      vi: `khế`,
      inci: `averrhoa`,
    },
  },
  liver: {
    names: {
      en: `liver, liverwurst`,
      fr: `foie`,
      de: `leber*`,
      es: `hígado`,
      it: `fegato, fegatini`,
      vi: `gan?, gan heo/lợn/gà/bò/ngỗng`,
    },
    lookalikes: { de: `kleber, leberkäse` },
  },
  // Without its last accent, French "pâte" is any paste or dough.
  pate: {
    names: {
      en: `pork/duck/chicken/salmon/mushroom/meat pate`,
      fr: `pâté!, pâté de campagne/foie/porc/canard, pâté en croûte, rillettes`,
      de: `pastete`,
      es: `paté!`,
      vi: `pa tê, patê!, pate gan`,
    },
  },
  raw_milk: {
    names: {
      en: `raw/unpasteurised/unpasteurized milk/cream/cheese, raw/unpasteurised/unpasteurized cow/goat/sheep/ewe/whole milk, raw/unpasteurised/unpasteurized cow/goat/sheep/ewe s milk`,
      fr: `lait cru, lait entier cru, lait de vache/chèvre/brebis cru, lait non pasteurisé, crème crue`,
      de: `rohmilch`,
      es: `leche cruda, leche de vaca/cabra/oveja cruda`,
      it: `latte crudo, latte vaccino crudo`,
      vi: `sữa thô, sữa chưa tiệt/thanh trùng`,
    },
  },
  high_mercury_fish: {
    groupNames: { en: `mercury` },
    names: {
      en: `shark, swordfish, marlin, king mackerel, orange roughy, tilefish, bigeye, big eye tuna, thunnus obesus`,
      fr: `requin, espadon, thon obèse`,
      de: `haifisch, schwertfisch`,
      es: `tiburón, cazón, pez espada, patudo`,
      it: `squalo, pesce spada, verdesca`,
      vi: `cá mập/kiếm/cờ, cá ngừ mắt to`,
    },
  },
  caffeine: {
    names: {
      en: `caffeine, guarana`,
      fr: `caféine`,
      de: `koffein, coffein`,
      es: `cafeína`,
      it: `caffeina`,
      vi: `cafein`,
    },
    lookalikes: {
      en: `decaffeinated, naturally occurring caffeine`,
      fr: `décaféiné`,
      de: `entkoffeiniert`,
      es: `descafeinado`,
      it: `decaffeinato`,
    },
  },
  alcohol: {
    groupNames: { en: `alcohol, ethanol`, vi: `rượu, cồn, rượu bia` },
    names: {
      en: `alcohol, alcoholic, ethanol, wine, beer, lager?, ale?, stout, vodka, whisky, whiskey, rum, gin, brandy, tequila, liqueur, champagne, prosecco, vermouth, sake?, soju`,
      fr: `alcool, vin, bière, cidre, rhum, cognac, eau de vie`,
      de: `alkohol, wein, rotwein, weißwein, bier, sekt`,
      es: `vino, cerveza, ron, sidra, licor`,
      it: `alcol, birra, grappa, liquore`,
      vi: `rượu, bia?, cồn!`,
    },
    lookalikes: {
      en: `wine/beer/champagne/alcohol vinegar, sugar/cetyl/cetearyl/stearyl/benzyl/polyvinyl alcohol, root/ginger beer/ale, wine gum, beer batter/battered, cocoa/chocolate liqueur`,
      fr: `vinaigre de/d vin/alcool/cidre, liqueur de cacao`,
      de: `wein/rotwein/weißwein essig, weinsäure, weinstein`,
      es: `vinagre de vino/alcohol/sidra, licor de cacao/chocolate`,
      it: `aceto di vino/alcol`,
      vi: `giấm rượu`,
    },
  },
  hops: {
    names: {
      en: `hops, hop extract`,
      fr: `houblon`,
      de: `hopfen*`,
      es: `lúpulo`,
      it: `luppolo`,
      vi: `hoa bia, houblon`,
    },
  },
} satisfies Record<string, Subject>;
