import type en from '../en/requests';

export default {} satisfies typeof en;
