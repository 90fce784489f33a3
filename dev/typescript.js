// Lets Node run the server's source. Nest needs decorator metadata, which swc emits.
import { fileURLToPath } from 'node:url';

process.env.SWC_NODE_PROJECT = fileURLToPath(
  new URL('../server/tsconfig.json', import.meta.url),
);
await import('@swc-node/register/esm-register');
