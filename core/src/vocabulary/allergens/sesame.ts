import type { Subject } from '../types';

export const sesame: Subject = {
  names: {
    en: `sesame*~, tahini, tahina, tahin, gingelly, benne seed, til seed/oil, gomasio, gomashio, simsim`,
    de: `sesam*`,
    es: `sésamo*~, ajonjolí`,
    vi: `mè!, vừng, dầu/hạt mè/vừng, mè đen/trắng/rang`,
    inci: `sesamum, sesamide`,
    other: `gergelim, sezam*, wijen, кунжут*`,
  },
  lookalikes: { vi: `me chua, sốt/nước/quả/trái me` },
  groupNames: { en: `sesame, sesame seed`, vi: `mè, vừng, hạt mè` },
};
