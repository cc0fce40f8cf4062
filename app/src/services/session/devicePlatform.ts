import { getRandomValues, randomUUID } from 'expo-crypto';
import { serverAddress } from '../../config/serverAddress';
import { claimStores } from '../store/claimStores';
import { databases } from '../store/databases';
import type { Platform } from '../store/platform';
import { secrets } from '../store/secrets';

export const devicePlatform: Platform = {
  databases,
  secrets,
  claimStores,
  connection: { serverAddress },
  random: { bytes: (length) => getRandomValues(new Uint8Array(length)), id: randomUUID },
  clock: {
    now: () => new Date(),
    after(delayMs, task) {
      const timer = setTimeout(task, delayMs);
      return () => clearTimeout(timer);
    },
  },
};
