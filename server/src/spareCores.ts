import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';

/** Passwords and photos take turns here, so that a burst of either leaves the other cores for bids. */
export const onSpareCore = pLimit(availableParallelism() > 4 ? 2 : 1);
