import { familiesOf, type AdditiveFamily } from '../../vocabulary';
import type { SourceId } from '../sources';

export interface LimitedAdditive {
  family: AdditiveFamily;
  /** A: a ban, a warning or a tightened limit. B: intake can exceed the safe level. C: a weak basis. */
  grade: 'A' | 'B' | 'C';
  limitedFor: 'everyone' | 'children';
  source: SourceId;
}

export const LIMIT_LIST: readonly LimitedAdditive[] = [
  { family: 'tartrazine', grade: 'A', limitedFor: 'everyone', source: 'eu_colour_warning' },
  { family: 'quinoline_yellow', grade: 'A', limitedFor: 'everyone', source: 'eu_colour_warning' },
  { family: 'sunset_yellow', grade: 'A', limitedFor: 'everyone', source: 'eu_colour_warning' },
  { family: 'carmoisine', grade: 'A', limitedFor: 'everyone', source: 'eu_colour_warning' },
  { family: 'ponceau_4r', grade: 'A', limitedFor: 'everyone', source: 'eu_colour_warning' },
  { family: 'allura_red', grade: 'A', limitedFor: 'everyone', source: 'eu_colour_warning' },
  { family: 'titanium_dioxide', grade: 'A', limitedFor: 'everyone', source: 'eu_titanium_dioxide' },
  { family: 'erythrosine', grade: 'A', limitedFor: 'everyone', source: 'fda_erythrosine' },
  { family: 'nitrites', grade: 'A', limitedFor: 'everyone', source: 'eu_nitrites' },
  { family: 'nitrates', grade: 'A', limitedFor: 'everyone', source: 'eu_nitrites' },
  { family: 'potassium_bromate', grade: 'A', limitedFor: 'everyone', source: 'jecfa_bromate' },
  { family: 'brominated_oil', grade: 'A', limitedFor: 'everyone', source: 'fda_brominated_oil' },
  { family: 'propylparaben', grade: 'A', limitedFor: 'everyone', source: 'efsa_propylparaben' },
  { family: 'partially_hydrogenated_oil', grade: 'A', limitedFor: 'everyone', source: 'eu_trans_fat' },
  { family: 'sulphites', grade: 'B', limitedFor: 'everyone', source: 'efsa_sulphites' },
  { family: 'glutamates', grade: 'B', limitedFor: 'everyone', source: 'efsa_glutamates' },
  { family: 'benzoates', grade: 'B', limitedFor: 'everyone', source: 'efsa_intake' },
  { family: 'carrageenan', grade: 'B', limitedFor: 'everyone', source: 'efsa_intake' },
  { family: 'phosphates', grade: 'B', limitedFor: 'children', source: 'efsa_phosphates' },
  { family: 'brown_ht', grade: 'B', limitedFor: 'children', source: 'efsa_child_intake' },
  { family: 'sucrose_esters', grade: 'B', limitedFor: 'children', source: 'efsa_child_intake' },
  { family: 'stearoyl_lactylates', grade: 'B', limitedFor: 'children', source: 'efsa_child_intake' },
  { family: 'bha', grade: 'C', limitedFor: 'everyone', source: 'iarc_bha' },
  { family: 'aspartame', grade: 'C', limitedFor: 'everyone', source: 'iarc_aspartame' },
  { family: 'ammonia_caramel', grade: 'C', limitedFor: 'children', source: 'efsa_caramel' },
  { family: 'bht', grade: 'C', limitedFor: 'children', source: 'efsa_bht' },
  { family: 'tbhq', grade: 'C', limitedFor: 'children', source: 'efsa_tbhq' },
  { family: 'aluminium', grade: 'C', limitedFor: 'children', source: 'efsa_aluminium' },
  { family: 'acesulfame_k', grade: 'C', limitedFor: 'children', source: 'who_sweeteners' },
  { family: 'cyclamate', grade: 'C', limitedFor: 'children', source: 'who_sweeteners' },
  { family: 'saccharin', grade: 'C', limitedFor: 'children', source: 'who_sweeteners' },
  { family: 'sucralose', grade: 'C', limitedFor: 'children', source: 'who_sweeteners' },
  { family: 'stevia', grade: 'C', limitedFor: 'children', source: 'who_sweeteners' },
  { family: 'neotame', grade: 'C', limitedFor: 'children', source: 'who_sweeteners' },
  { family: 'advantame', grade: 'C', limitedFor: 'children', source: 'who_sweeteners' },
];

/** The family on the limit list that an additive's number, such as `e250`, belongs to. */
export const limitedFamilyOf = (code: string): AdditiveFamily | undefined =>
  LIMIT_LIST.find(({ family }) => familiesOf(code).includes(family))?.family;
