import type { Subject } from '../types';

/** Wheat, barley and rye. Oats have a rule of their own, so they are a subject of their own. */
export const gluten: Subject = {
  names: {
    en: `gluten*, wheat*~, wholewheat, wholemeal, spelt~, kamut, khorasan, einkorn, emmer, farro, freekeh, durum, semolina, couscous, bulgur, bulghur, burghul, seitan, triticale, barley*, rye, graham flour, atta?, maida, sooji, suji, rava?, udon, matzo, panko, breadcrumb, bread crumb, rusk, malt extract/vinegar/flour/syrup, enriched/bleached/unbleached/plain/white/bread flour, all purpose flour, self raising/rising flour, flour type`,
    fr: `blé, froment, épeautre, engrain?, orge, seigle, boulgour, boulghour, chapelure, farine blanche, farine t45/t55/t65/t80/graham, amidonnier, panure`,
    de: `weizen*~, dinkel*, gerste*, roggen*, grünkern, graupen, paniermehl, semmelbrösel, weißmehl, grahammehl, weckmehl, zwieback`,
    es: `trigo~, espelta, cebada, centeno, cuscús, pan rallado, harina de graham, escanda`,
    it: `glutine, frumento, grano?, grano duro/tenero, di grano, semola, orzo, segale, pangrattato, farina tipo/00/0/bianca, farina di graham`,
    vi: `lúa/bột/mầm/sợi mì, lúa/bột mỳ, lúa/đại/tiểu mạch, mì căn`,
    inci: `triticum, hordeum, secale, wheatgerm`,
    other: `cevada, centeio, tarwe*, gerst, gerstemout, rogge*, pszen*, jęczmie*, żytni*, gandum, terigu, orkisz*, żyta`,
  },
  exempt: {
    en: `wheat glucose/dextrose/maltodextrin, barley glucose, syrup/dextrose/maltodextrin ( wheat ), syrup/dextrose/maltodextrin ( from wheat ), glucose syrup from wheat`,
    fr: `glucose/dextrose/maltodextrine/fructose de blé, glucose/dextrose/maltodextrine ( blé )`,
    de: `weizen glukose/dextrose, glukosesirup/dextrose ( weizen )`,
    es: `glucosa/dextrosa/maltodextrina de trigo`,
    it: `glucosio/destrosio di frumento/grano`,
  },
  unspecified: {
    en: `malt, malted`,
    de: `malz*`,
    es: `malta?, malteada`,
    it: `malto, maltato`,
    vi: `mạch nha, mì!`,
    fr: `malté, maltée`,
  },
  implied: {
    en: `flour, pasta, cereal, bran`,
    fr: `farine, pain, pâtes!, semoule, gruau, céréale, azyme`,
    de: `mehl, grieß, kleie`,
    es: `harina, pan, salvado?`,
    it: `farina, pane, crusca`,
  },
  lookalikes: {
    en: `buckwheat, buck wheat, corn/maize/rice gluten/semolina/malt/couscous, rice malt extract/syrup, malto dextrin, for allergens including cereals containing gluten, for allergens ; including cereals containing gluten, for allergens ( including cereals containing gluten, wholemeal oat/rice/lentil/corn, in/of malta`,
    fr: `blé noir, malt de riz, malto dextrine, gluten/semoule de maïs/riz`,
    de: `buchweizen, buch weizen, mais/reis gluten/malz, feinkörnig, feinkorn`,
    es: `trigo sarraceno, sémola de maíz/arroz, en grano, de grano, grano de/entero, gluten de maíz`,
    it: `grano saraceno/turco, di grano saraceno/turco, semola di mais/riso, malto di riso/mais, glutine di mais, di grano lungo, semolino di mais/riso`,
    vi: `khoai/củ mì, mì chính`,
  },
  groupNames: { en: `gluten, coeliac, celiac`, vi: `gluten` },
};

export const oats: Subject = {
  names: {
    en: `oat, oatmeal, oatflake, oatbran, oatcake`,
    fr: `avoine`,
    de: `hafer*`,
    es: `avena`,
    vi: `yến mạch`,
    other: `aveia, haver*, owsian*`,
  },
};
