import type en from '../en/application';

export default {} satisfies typeof en;
