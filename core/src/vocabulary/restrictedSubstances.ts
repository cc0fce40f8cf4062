import type { Subject } from './types';

const inci = (names: string): Subject => ({ names: { inci: names } });

/** What the rules look for in a cosmetic or a toy. */
export const RESTRICTED_SUBSTANCES = {
  // Bare "retin" would catch phloretin and hesperetin.
  retinoids: {
    names: {
      inci: `retinol*, retinal*, retinyl*, retinoic, retinoate, retinoyl, retinoxy, retinamide, retinaldehyde, retinoid, isotretinoin, adapalene, tazarotene, trifarotene`,
      en: `vitamin a, vitamin a palmitate/acetate, retin a, alitretinoin`,
      fr: `rétinyle, vitamine a`,
      es: `vitamina a`,
    },
  },
  tretinoin: inci(`tretinoin, retinoic acid`),

  phthalates: {
    names: { en: `phthalate`, fr: `phtalate`, de: `phthalat`, es: `ftalato`, it: `ftalati` },
    lookalikes: {
      en: `terephthalate, isophthalate, diethyl/dimethyl/acetate/diethylhexyl/ethylhexyl/dibutyl/butyl/diisobutyl/diisononyl/diisodecyl/octyl/dioctyl/dipentyl/dihexyl/dicyclohexyl phthalate, ethylhexyl ) phthalate`,
      fr: `téréphtalate`,
      de: `terephthalat`,
      es: `tereftalato`,
    },
  },
  dehp: inci(`dehp, diethylhexyl/ethylhexyl/dioctyl phthalate, ethylhexyl ) phthalate`),
  dbp: inci(`dbp, dibutyl phthalate, di n butyl phthalate`),
  bbp_dibp: inci(`bbp, dibp, benzyl butyl phthalate, butyl benzyl phthalate, diisobutyl phthalate`),
  dinp_didp_dnop: inci(`dinp, didp, dnop, diisononyl/diisodecyl/octyl phthalate`),
  other_banned_phthalates: inci(`dpenp, dhexp, dchp, dipentyl/dihexyl/dicyclohexyl phthalate`),

  lead: {
    names: { en: `lead`, fr: `plomb`, de: `blei`, es: `plomo`, it: `piombo`, vi: `chì!` },
    lookalikes: { en: `lead to, pencil lead`, vi: `bút chì, chì kẻ` },
  },
  cadmium: { names: { en: `cadmium`, es: `cadmio`, vi: `cadimi` } },
  mercury: {
    names: {
      en: `mercury, mercuric, mercurous, phenylmercuric, thimerosal, thiomersal, calomel`,
      fr: `mercure`,
      de: `quecksilber`,
      es: `mercurio`,
      vi: `thủy ngân`,
    },
  },
  boron: {
    names: {
      en: `boron, borax, boric acid, borate, tetraborate, perborate`,
      fr: `acide borique`,
      de: `borsäure`,
      es: `ácido bórico, borato`,
      vi: `hàn the, axit boric`,
    },
    lookalikes: { inci: `boron nitride` },
  },

  toy_fragrances: {
    names: {
      inci: `amylcinnamyl, benzyl alcohol/salicylate, cinnamal, cinnamaldehyde, cinnamyl alcohol, citral, coumarin, eugenol, isoeugenol, geraniol, hydroxycitronellal, oakmoss, treemoss, oak/tree moss, evernia, peru balsam, balsam of peru, myroxylon pereirae`,
    },
    lookalikes: { inci: `hexyl cinnamal/cinnamaldehyde` },
    groupNames: { en: `fragrance allergen` },
  },
  lilial: inci(`lilial, butylphenyl methylpropional, bmhca`),
  hicc: inci(`hicc, lyral, hydroxyisohexyl`),
  atranol: inci(`atranol, chloroatranol`),

  methylisothiazolinone: inci(
    `methylisothiazolinone, methylchloroisothiazolinone, chloromethylisothiazolinone, methyl/methylchloro isothiazolinone, cmit, kathon`,
  ),
  benzisothiazolinone: inci(`benzisothiazolinone`),
  formamide: inci(`formamide`),
  flame_retardants: inci(`tcep, tcpp, tdcp, tdcpp, chloroethyl/chloropropyl ) phosphate`),
  pfas: inci(`pfas, pfoa, pfos, ptfe, perfluoro, polyfluoro, polytetrafluoroethylene`),
  bisphenols: { names: { en: `bisphenol, bpa`, es: `bisfenol` } },

  banned_parabens: inci(
    `isopropylparaben, isobutylparaben, phenylparaben, benzylparaben, pentylparaben, isopropyl/isobutyl/phenyl/benzyl/pentyl paraben`,
  ),
  butylparaben: inci(`butylparaben, butyl paraben/parahydroxybenzoate`),
  parabens: {
    names: {
      inci: `paraben*, methylparaben, ethylparaben, propylparaben, butylparaben, isopropylparaben, isobutylparaben, parahydroxybenzoate`,
    },
    groupNames: { en: `paraben` },
  },
  formaldehyde: {
    names: {
      en: `formaldehyde, formalin, paraformaldehyde, methylene glycol`,
      de: `formaldehyd`,
      es: `formaldehído, formol`,
    },
    lookalikes: { inci: `formaldehyde resin` },
  },
  quaternium_15: inci(`quaternium 15`),
  zinc_pyrithione: inci(`pyrithione`),
  hydroquinone: {
    names: { en: `hydroquinone`, de: `hydrochinon`, es: `hidroquinona` },
    lookalikes: { en: `butyl hydroquinone, butylhydroquinone` },
  },
  salicylic_acid: {
    names: {
      inci: `salicylic, calcium/magnesium/potassium/sodium/mea/tea salicylate`,
      fr: `salicylique`,
      de: `salicylsäure`,
      es: `salicílico`,
    },
    lookalikes: { inci: `capryloyl salicylic` },
  },
  ipbc: inci(`ipbc, iodopropynyl`),
  methyl_salicylate: inci(`methyl salicylate`),
  triclosan: inci(`triclosan, triclocarban`),
} satisfies Record<string, Subject>;
