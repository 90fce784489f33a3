import type en from '../en/templates';

export default {} satisfies typeof en;
