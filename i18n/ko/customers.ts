import type en from '../en/customers';

export default {} satisfies typeof en;
