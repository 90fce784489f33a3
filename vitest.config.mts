import { defineConfig } from 'vitest/config';

const database = 'test/support/templateDatabase.ts';
const browserBuild = 'test/support/browserBuild.ts';

function project(name: string, seconds: number, globalSetup: string[] = []) {
  return {
    test: {
      name,
      include: [`test/${name}/**/*.test.ts`],
      globalSetup,
      // Files share no server or database, so they can share the modules that are slow to load.
      isolate: false,
      execArgv: ['--expose-gc'],
      testTimeout: seconds * 1000,
      hookTimeout: seconds * 1000,
      expect: { poll: { timeout: 15_000 } },
    },
  };
}

export default defineConfig({
  test: {
    // Each file runs a server, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    projects: [
      project('domain', 30),
      project('server', 60, [database]),
      project('browser', 120, [database, browserBuild]),
      project('screenshots', 900, [database, browserBuild]),
      project('cluster', 180),
      project('faults', 3600),
    ],
  },
});
