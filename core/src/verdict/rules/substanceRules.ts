import type { Category } from '../../model';
import type { SubjectId } from '../../vocabulary';
import type { Group } from '../needs';
import type { RuleId } from '../ruleList';
import type { SourceId } from '../sources';

/** A rule of the form "these members should not have these substances in this kind of product". */
export interface SubstanceRule {
  rule: RuleId;
  category: Category;
  groups: readonly Group[];
  subjects: readonly SubjectId[];
  source: SourceId;
}

const inFood = (rule: RuleId, groups: Group[], source: SourceId, subjects: SubjectId[]): SubstanceRule => ({
  rule,
  category: 'food',
  groups,
  source,
  subjects,
});

const restrictedIn =
  (category: Category) =>
  (source: SourceId, subjects: SubjectId[]): SubstanceRule => ({
    rule: 'restricted_for_children',
    category,
    groups: ['child'],
    source,
    subjects,
  });
const inToys = restrictedIn('toy');
const inCosmetics = restrictedIn('cosmetic');

export const SUBSTANCE_RULES: readonly SubstanceRule[] = [
  inFood('honey_infant', ['infant'], 'nhs_honey', ['honey']),
  inFood('kidney_star_fruit', ['kidney_disease'], 'nkf_star_fruit', ['star_fruit']),
  inFood('kidney_additive', ['kidney_disease'], 'kdoqi_additives', ['phosphates', 'potassium_additives']),
  inFood('pregnancy_food', ['pregnant'], 'nhs_liver_pate', ['liver', 'pate']),
  inFood('pregnancy_food', ['pregnant'], 'tommys_raw_milk', ['raw_milk']),
  inFood('pregnancy_food', ['pregnant'], 'fda_mercury', ['high_mercury_fish']),
  inFood('caffeine', ['pregnant', 'breastfeeding'], 'efsa_caffeine', ['caffeine']),
  inFood('caffeine', ['child'], 'eu_caffeine_warning', ['caffeine']),

  {
    rule: 'retinoid',
    category: 'cosmetic',
    groups: ['pregnant', 'breastfeeding'],
    source: 'ema_retinoids',
    subjects: ['retinoids', 'tretinoin'],
  },

  inToys('reach_phthalates', ['dehp', 'dbp', 'bbp_dibp', 'phthalates']),
  inToys('reach_mouthed_phthalates', ['dinp_didp_dnop']),
  inToys('cpsia_phthalates', ['other_banned_phthalates']),
  inToys('cpsia_lead', ['lead']),
  inToys('eu_toy_elements', ['boron', 'cadmium']),
  inToys('eu_toy_fragrances', ['toy_fragrances', 'lilial', 'hicc', 'atranol']),
  inToys('eu_toy_under_three', ['methylisothiazolinone', 'benzisothiazolinone', 'formamide']),
  inToys('eu_toy_flame_retardants', ['flame_retardants']),
  inToys('eu_toy_pfas_bisphenols', ['pfas', 'bisphenols']),

  inCosmetics('eu_cosmetics_banned', [
    'lilial',
    'hicc',
    'atranol',
    'banned_parabens',
    'formaldehyde',
    'quaternium_15',
    'zinc_pyrithione',
    'lead',
    'tretinoin',
    'dbp',
    'dehp',
    'boron',
  ]),
  inCosmetics('eu_cosmetics_narrow_use', ['mercury', 'hydroquinone']),
  inCosmetics('eu_cosmetics_salicylic', ['salicylic_acid']),
  inCosmetics('eu_cosmetics_ipbc', ['ipbc']),
  inCosmetics('eu_cosmetics_parabens', ['propylparaben', 'butylparaben']),
  inCosmetics('eu_cosmetics_isothiazolinones', ['methylisothiazolinone']),
  inCosmetics('eu_cosmetics_methyl_salicylate', ['methyl_salicylate']),
  inCosmetics('eu_cosmetics_toothpaste', ['triclosan']),
];
