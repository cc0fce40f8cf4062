import type { Api } from '../api';
import type { Clock, Randomness } from '../store/platform';
import type { Replica } from '../sync/replica';

/** What each part of an account works with. */
export interface AccountContext {
  replica: Replica;
  api: Api;
  clock: Clock;
  random: Randomness;
}
