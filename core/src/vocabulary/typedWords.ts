import type { Terms } from './types';

/** Words around what someone types as an allergy or a thing to avoid, which do not change what it is. */
export const TYPED_FILLER_WORDS = `allergy, allergies, allergic, allergic to, to, intolerance, intolerant, sensitivity, sensitive, anaphylaxis,
  severe, mild, all, any, no, avoid, free, products, dị ứng, bị, với, không dung nạp, bất dung nạp, không ăn, kiêng, tránh, nặng`;

/** Ways of eating, which no label's words can settle. */
export const TYPED_DIETS: Terms = {
  en: `vegan, vegetarian, pescatarian, halal, kosher, keto, paleo, fodmap, low fodmap`,
  vi: `chay, ăn chay, thuần chay`,
};

/** How people type a condition that has a rule. These are plain phrases: no slashes or flags. */
export const TYPED_CONDITIONS = {
  diabetes: {
    en: `diabetes, diabetic, prediabetes, prediabetic, t1d, t2d, high blood sugar, insulin resistance`,
    vi: `tiểu đường, đái tháo đường`,
  },
  hypertension: {
    en: `hypertension, hypertensive, high blood pressure, high bp, preeclampsia`,
    vi: `cao huyết áp, huyết áp cao, tăng huyết áp`,
  },
  cardiovascular: {
    en: `cardiovascular, cardiac, heart, coronary, angina, stroke`,
    vi: `tim mạch, bệnh tim, suy tim, mạch vành, đột quỵ`,
  },
  kidney_disease: {
    en: `kidney, renal, ckd, dialysis, nephropathy`,
    vi: `bệnh thận, suy thận, chạy thận, thận mạn, thận hư`,
  },
  pregnant: { en: `pregnant, pregnancy, gestational`, vi: `mang thai, có thai, có bầu, thai kỳ` },
  breastfeeding: { en: `breastfeeding, breast feeding, nursing, lactating`, vi: `cho con bú` },
  coeliac: { en: `coeliac, celiac, gluten` },
  /** An allergy filed as a condition. */
  allergy: { en: `allergy, allergic, intolerance, intolerant, anaphylaxis, cmpa`, vi: `dị ứng, dung nạp` },
} satisfies Record<string, Terms>;
