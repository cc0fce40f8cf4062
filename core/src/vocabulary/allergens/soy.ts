import type { Subject } from '../types';

export const soy: Subject = {
  names: {
    en: `soy~, soya*, soybean, soymilk, soyabean, soyflour, edamame, mukimame, tofu*, tempeh, miso, natto, shoyu, tamari, yuba, okara, kinako, doenjang, bean curd, unrefined/virgin/pressed/crude soy/soya/soybean oil`,
    de: `bohnenquark`,
    fr: `soja*, tonyu, huile de soja vierge`,
    it: `soia*`,
    vi: `đậu/đỗ nành/tương, đạm/sữa/bột nành, tàu vị yểu, váng đậu, phù trúc, đậu phụ/hũ/hủ, tàu hũ/hủ, nước tương, xì dầu, tương hột/bần/đen, chao!`,
    inci: `glycine max, soyamine, soyate, soyamide, soyethyl`,
    other: `sojow*, kedelai, соев*, соя`,
  },
  exempt: {
    en: `soy/soya/soybean/soyabean oil, soy/soya bean oil, soy/soya/soybean tocopherol/sterol/phytosterol`,
    fr: `huile de soja, huile raffinée de soja`,
    de: `soja öl, sojaöl`,
    es: `aceite de soja/soya, aceite refinado/vegetal de soja/soya`,
    it: `olio di soia, olio di semi di soia`,
    vi: ` dầu đậu nành`,
  },
  unspecified: {
    en: `lecithin, e322, teriyaki, hoisin, tvp, textured/hydrolysed/hydrolyzed vegetable protein, texturised/texturized vegetable protein`,
    fr: `lécithine`,
    de: `lezithin`,
    es: `lecitina`,
    it: `lecitine`,
  },
  lookalikes: {
    en: `sunflower/rapeseed/canola/egg/yolk lecithin/lecithine, lecithin/e322 ( sunflower/rapeseed/canola/egg, lecithin/e322 ( from sunflower/rapeseed, lecithin/e322 from sunflower/rapeseed, sunflower ) lecithin`,
    fr: `lécithine/e322 de/( tournesol/colza, lécithine ( de tournesol/colza`,
    de: `sonnenblumen/raps lecithin/lecithine/lezithin, lecithin/lecithine ( sonnenblume/sonnenblumen/raps`,
    es: `lecitina/e322 de/( girasol/colza, lecitina ( de girasol`,
    it: `lecitina/lecitine di/( girasole/colza`,
    vi: `lecithin hướng dương`,
  },
  groupNames: { en: `soy, soya, soybean, soy bean, soya bean`, fr: `soja`, vi: `đậu nành, đậu tương` },
};
