import { createDatabase, dropDatabase } from '../../dev/postgres';
import { migrate } from '../../server/src/db/migrate';
import { exitWith } from '../../server/src/operatorError';
import { randomName } from './samples';

/** Migrates one database, which each test file then copies. */
export default async function setup(project) {
  const name = randomName('chulgo_template');
  await createDatabase(name).then(migrate).catch(exitWith);
  project.provide('templateDatabase', name);
  return () => dropDatabase(name);
}
