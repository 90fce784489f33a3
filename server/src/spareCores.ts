import { availableParallelism } from 'node:os';

/** How many passwords, or photos, are worked on at once. A burst of them must leave cores and threads for bids. */
export const spareCores = availableParallelism() > 4 ? 2 : 1;
