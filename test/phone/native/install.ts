import { linkNativeModules, resetPhone } from '.';

linkNativeModules();
// Adapters read the phone as they are imported, which is before the first test.
resetPhone();
beforeEach(resetPhone);
