import type { Subject } from '../types';

export const egg: Subject = {
  names: {
    en: `egg~, eggwhite, eggyolk, eggnog, yolk, albumen, albumin, ovalbumin, ovomucoid, lysozyme, e1105, meringue, egs, livetin, ovoglobulin, ovotransferrin, vitellin, omelette, omelet, omelett, frittata, advocaat`,
    fr: `oeuf*, jaunes frais/liquides/pasteurisés, ovoproduit, albumine, euf`,
    de: `ei?, eier*, eiern, eigelb*, eiklar*, eidotter, dotter, eipulver, vollei*, hühnerei, huehnerei, trockenei, flüssigei, frischei, eiweiß,  lysozym, wachtelei, rührei?, spiegelei, baiser?, bio/freiland ei`,
    es: `huevo*~, yema, ovoalbúmina, albúmina, lisozima, merengue, huevina, clara pasteurizada/deshidratada/líquida`,
    it: `uovo*, uova*, tuorlo, tuorli, albume, lisozima, ovoprodotti, meringa, meringhe, zabaione`,
    vi: `trứng, lòng đỏ/trắng, hột gà/vịt, trứng gà/vịt/cút/muối, bột/trắng trứng`,
    inci: `ovum, luteum ovi`,
    other: `ovo, eieren, eigeel, scharrelei*, kippenei*, jaja, jaj, jajka, jajeczn*, telur, ägg, яйц*, яичн*`,
  },
  lookalikes: {
    en: `eggplant, egg plant, milk/whey/serum albumin`,
    fr: `oeuf de poisson/lompe/saumon/truite/cabillaud/capelan, boeuf`,
    de: `milch/molke/molken/soja/erbsen/weizen/dinkel/reis/pflanzen/kartoffel/lupinen/mais/raps/hafer/sonnenblumen/ackerbohnen/bohnen/hanf/fleisch/fisch/tierisches/pflanzliches/pflanzlichem/schweine/rinder/bindegewebe eiweiß, eiweiß :, eierschwamm, lein dotter, meier, feier, eiweiß angereichert/quelle/gehalt/reich, kreiert, rind/blut eiweiß`,
    es: `yema de espárrago`,
    it: `uova di pesce/lompo/salmone, nuovo, nuova`,
    vi: `trung quốc/bình/tâm/tính/ương, tiệt/thanh/khử/côn/vô trùng, tập/miền trung, trứng cá, đặc trưng, xã/thôn/phường/quang trung`,
    inci: `salmo/piscum ovum`,
  },
  groupNames: { en: `egg`, fr: `oeuf`, vi: `trứng, trứng gà` },
};
