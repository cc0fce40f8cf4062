import type { SubjectId } from '.';
import type { Terms } from './types';

/** Prepared foods, and the subjects that they are usually made with. */
export const DISHES: { madeWith: SubjectId[]; names: Terms; lookalikes?: Terms }[] = [
  {
    madeWith: ['gluten', 'wheat', 'egg', 'milk'],
    names: {
      en: `cake, brownie, muffin, brioche, pancake, waffle, doughnut, donut, tiramisu, choux pastry, quiche, yorkshire pudding`,
      fr: `gâteau, génoise, crêpe, gaufre, madeleine, pâte à choux`,
      de: `kuchen, biskuit`,
      es: `bizcocho, magdalena`,
      it: `pan di spagna, savoiardi, panettone, pandoro`,
      vi: `bông lan`,
    },
    lookalikes: { en: `rice/corn/oat/press/seed/yeast/anti cake, cake flour, waffle cut, donut peach` },
  },
  {
    madeWith: ['gluten', 'wheat', 'milk'],
    names: {
      en: `biscuit, cookie, shortbread, shortcake, pastry, croissant, scone, naan, baklava`,
      fr: `pâte feuilletée/brisée/sablée, béchamel`,
      de: `keks, kekse, blätterteig, mürbeteig`,
      es: `galleta, hojaldre, bechamel`,
      it: `biscotti, biscotto, frollini, pasta sfoglia/frolla, besciamella`,
      vi: `bánh quy/qui`,
    },
    lookalikes: { en: `pastry flour` },
  },
  {
    madeWith: ['gluten', 'wheat'],
    names: {
      en: `bread, breaded, battered, sourdough, bagel, bun?, pita, pitta, flour tortilla, tortilla wrap, ciabatta, focaccia, baguette, crouton, cracker, pretzel, wafer, filo, phyllo dough/sheet, noodle, ramen, macaroni, spaghetti, lasagne, lasagna, tagliatelle, linguine, penne, fettuccine, farfalle, fusilli, chapati, paratha, crumpet, stuffing, ravioli, tortellini, gnocchi, dumpling, wonton, tempura, tabbouleh, roux, gingerbread, soy/soya/teriyaki/hoisin sauce, shoyu`,
      fr: `pain de mie/campagne, pain spécial, pain d'épices, biscotte, levain, gaufrette, spéculoos, nouille, pâtes alimentaires, pâte à pizza, pâte phyllo, feuille de brick, coquillette, taboulé`,
      de: `brot, nudeln, teigwaren, spätzle, sauerteig, waffel, oblate, oblaten, semmel, brezel, lebkuchen`,
      es: `fideo, macarrones, picatostes, rebozado, oblea, barquillo, masa madre`,
      it: `grissini, taralli, piadina, fette biscottate, cialda, lievito madre`,
      vi: `nui, bột chiên giòn/xù`,
    },
    lookalikes: {
      en: `rice/corn/potato/bean/glass/konjac/lentil/chickpea/tapioca/kelp noodle/cracker/wafer/spaghetti/fusilli/macaroni, spaghetti squash, sea spaghetti, john's bread, bread fruit`,
      fr: `nouille de riz/konjac, spaghetti de mer, courge spaghetti, sucre/canne roux`,
      de: `reis/glas/mais nudeln/waffel, johannis brot, brot frucht`,
      es: `fideo de arroz`,
    },
  },
  {
    madeWith: ['gluten'],
    names: { en: `beer, ale?, lager?, stout`, fr: `bière`, de: `bier`, es: `cerveza`, it: `birra` },
    lookalikes: {
      en: `ginger/root/birch beer/ale, beer nut/yeast`,
      fr: `levure de bière`,
      de: `bier hefe`,
      es: `levadura de cerveza`,
      it: `lievito di birra`,
    },
  },
  {
    madeWith: ['egg', 'milk'],
    names: {
      en: `custard, hollandaise, béarnaise, carbonara, lemon curd, caesar dressing`,
      es: `natillas`,
      vi: `bánh flan`,
      it: `crema pasticcera`,
    },
    lookalikes: { en: `custard apple` },
  },
  {
    madeWith: ['milk'],
    names: {
      en: `white chocolate, margarine, toffee, fudge, butterscotch, ganache, pesto, tzatziki, raita, gelato, alfredo sauce, ranch dressing, rice pudding`,
      fr: `chocolat blanc`,
      de: `weiße/weißer schokolade`,
      es: `chocolate blanco, helado`,
      it: `cioccolato bianco, stracciatella`,
    },
  },
  {
    madeWith: ['egg'],
    names: {
      en: `mayonnaise, mayo?, aioli, tartare/tartar sauce, coleslaw, salad cream, pavlova, royal icing, nougat?, macaron, macaroon`,
      fr: `nougat?`,
      de: `remoulade`,
      es: `mayonesa, mahonesa, alioli, turrón`,
      it: `maionese, torrone`,
    },
    lookalikes: { en: `vegan mayo/mayonnaise/aioli` },
  },
  {
    madeWith: ['tree_nuts'],
    names: { en: `pesto, baklava, orgeat, macaron, dukkah, romesco, korma`, fr: `nougatine`, de: `krokant` },
  },
  {
    madeWith: ['sesame'],
    names: { en: `halva, halvah, halawa, hummus, houmous, zaatar, za'atar, dukkah, baba ghanoush/ganoush, furikake` },
  },
  { madeWith: ['soy'], names: { en: `gochujang, kecap, ponzu, black bean sauce` } },
  {
    madeWith: ['fish'],
    names: { en: `worcestershire, worcester sauce, dashi, caesar dressing, furikake, ponzu`, fr: `tapenade` },
  },
  { madeWith: ['seafood'], names: { en: `xo sauce, tom yum, bisque` } },
];
