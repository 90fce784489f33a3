import type en from '../en/push';

export default {} satisfies typeof en;
