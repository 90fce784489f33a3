import type en from '../en/bids';

export default {} satisfies typeof en;
