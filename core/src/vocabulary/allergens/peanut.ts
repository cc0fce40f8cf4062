import type { Subject } from '../types';

export const peanut: Subject = {
  names: {
    en: `peanut*~, pea nut, groundnut, ground nut oil, monkey nut, earthnut, goober, beer nut, arachis, mandelonas`,
    fr: `arachide, cacahuète, cacahouète`,
    de: `erdnuss, erdnüsse, erdnuesse, aschantinuss`,
    es: `cacahuete, cacahuate, maní?, manises, maní tostado/salado/frito, de maní`,
    it: `arachidi, noccioline, nocciolina americana, spagnolette`,
    vi: `đậu phộng/phụng/lạc, lạc, dầu/hạt/bơ/kẹo lạc, lạc rang, đậu phọng`,
    inci: `hypogaea, peanutamide, peanutate`,
    other: `amendoim, amendoins, pinda*, aardnoot, aardnoten, arachidowe, arachidowych, orzeszki/orzeszków/orzechy/orzechów ziemne/ziemnych, kacang tanah, jordnöt*, арахис*, 花生*, 落花生*, 땅콩*, orzeszki`,
  },
  unspecified: { en: `nut, satay` },
  lookalikes: {
    it: `più/le mani`,
    en: `tree/brazil/cashew/pine/pecan/macadamia/pistachio/hazel/almond/walnut/tiger/shea/kola/cola/coco/pili/hickory/betel nut, grape nut, nut meg`,
    vi: `liên/lục lạc, xã/thôn/phường/huyện lạc`,
    inci: `arachidyl, arachidic, arachidonic, arachidate, arachideth, ) nut oil/extract/butter`,
  },
  groupNames: { en: `peanut, groundnut, nut`, fr: `arachide, cacahuète`, vi: `đậu phộng, đậu phụng, lạc` },
};
