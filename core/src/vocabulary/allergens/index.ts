import type { Allergen } from '../../model';
import type { Subject } from '../types';
import { egg } from './egg';
import { fish } from './fish';
import { gluten, oats } from './gluten';
import { milk } from './milk';
import { peanut } from './peanut';
import { seafood } from './seafood';
import { sesame } from './sesame';
import { soy } from './soy';
import { treeNuts } from './treeNuts';

export const ALLERGEN_SUBJECTS: Record<Allergen | 'oats', Subject> = {
  peanut,
  tree_nuts: treeNuts,
  seafood,
  fish,
  gluten,
  oats,
  milk,
  egg,
  soy,
  sesame,
};
