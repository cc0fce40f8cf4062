import type { Subject } from '../types';

export const egg: Subject = {
  names: {
    en: `egg, eggwhite, eggyolk, eggnog, yolk, albumen, albumin, ovalbumin, ovomucoid, lysozyme, e1105, meringue`,
    fr: `oeuf*, ovoproduit, albumine`,
    de: `ei?, eier*, eiern, eigelb*, eiklar*, eidotter, eipulver, vollei*, hühnerei, huehnerei, trockenei, flüssigei, frischei, eiweiß, eiweiss pulver, lysozym`,
    es: `huevo*, yema, ovoalbúmina, albúmina, lisozima`,
    it: `uovo*, uova*, tuorlo, tuorli, albume, lisozima, ovoprodotti`,
    vi: `trứng, lòng đỏ, hột gà/vịt, trứng gà/vịt/cút/muối`,
    inci: `ovum, luteum ovi`,
    other: `ovo, eieren, eigeel, scharrelei*, kippenei*, jaja, jaj, jajka, jajeczn*, telur, ägg, яйц*, яичн*`,
  },
  unspecified: { en: `mayonnaise, mayo?, aioli`, es: `mayonesa`, it: `maionese` },
  lookalikes: {
    en: `eggplant, egg plant, milk/whey/serum albumin, vegan mayo/mayonnaise`,
    fr: `oeuf de poisson/lompe/saumon/truite/cabillaud/capelan, boeuf`,
    de: `milch/molke/molken/soja/erbsen/weizen/reis/pflanzen/kartoffel/lupinen/mais/raps/hafer/sonnenblumen/ackerbohnen/bohnen/hanf/fleisch/fisch/tierisches/pflanzliches/pflanzlichem/schweine/rinder/bindegewebe eiweiß, eiweiß :, eierschwamm, meier, feier`,
    es: `yema de espárrago`,
    it: `uova di pesce/lompo/salmone, nuovo, nuova`,
    vi: `trung quốc/bình/tâm/tính/ương, tiệt/thanh/khử/côn/vô trùng, tập/miền trung, trứng cá`,
    inci: `salmo/piscum ovum`,
  },
  groupNames: { en: `egg`, fr: `oeuf`, vi: `trứng, trứng gà` },
};
