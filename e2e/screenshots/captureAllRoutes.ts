/** Captures every route into contact sheets; see docs/development.md. */
import { rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { chromium, type Browser } from '@playwright/test';
import { z } from 'zod';

import { LANGUAGES } from '../../src/i18n/languages';
import { BROWSER_OPTIONS } from '../support/browser';
import buildPreview from '../support/previewBuild';
import { buildRouteUrl, getUrlPattern, resolvePattern } from '../support/routeCatalog';
import { startServers } from '../support/servers';

import { OUTPUT_DIRECTORY } from './capture';
import { captureScenario, getFileName, type Job } from './captureScenario';
import { layOutSheets, writeSheet, type Capture, type Sheet } from './contactSheets';
import { CAPTURE_TIME, createLogins, type Logins } from './logins';
import { Phone } from './Phone';
import { SCREEN_STATES } from './scenarios/definitions';
import { listScenarios, type RouteScenario } from './scenarios/listScenarios';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const { values } = parseArgs({
  options: {
    language: { type: 'string', multiple: true },
    state: { type: 'string', multiple: true },
    route: { type: 'string' },
    workers: { type: 'string' },
  },
});

const options = z
  .object({
    language: z.array(z.enum(LANGUAGES)).default([...LANGUAGES]),
    state: z.array(z.enum(SCREEN_STATES)).default([...SCREEN_STATES]),
    route: z.string().default(''),
    // A worker spends about a third of its time waiting for frames.
    workers: z.coerce
      .number()
      .int()
      .min(1)
      .default(Math.ceil(availableParallelism() * 1.5)),
  })
  .parse(values);

/** Returns one batch per route. One worker runs a batch, since it may set the account's language. */
async function createJobBatches(scenarios: RouteScenario[], logins: Logins): Promise<Job[][]> {
  const jobsByPattern = new Map<string, Job[]>();
  for (const scenario of scenarios) {
    const { route, state, account } = scenario;
    const login = logins[account];
    const url =
      state === 'gone'
        ? buildRouteUrl(route, UNKNOWN_ID)
        : await resolvePattern(scenario.url ?? getUrlPattern(route), login.listClients);
    jobsByPattern.set(route.pattern, [
      ...(jobsByPattern.get(route.pattern) ?? []),
      { ...scenario, url, login },
    ]);
  }
  return [...jobsByPattern.values()].sort((first, second) => second.length - first.length);
}

async function reportFailure(phone: Phone, job: Job, error: unknown): Promise<void> {
  process.exitCode = 1;
  const failurePath = `${OUTPUT_DIRECTORY}/failures/${getFileName(job)}`;
  console.error(`FAILED ${job.state} ${job.label} (${failurePath}): ${error}`);
  await phone.page.screenshot({ path: failurePath });
}

/** Takes batches from `queue`, which the workers share, until it is empty. */
async function captureBatches(browser: Browser, queue: Job[][]): Promise<Capture[]> {
  const phone = await Phone.create(browser);
  const captures: Capture[] = [];
  for (let jobs = queue.shift(); jobs; jobs = queue.shift()) {
    for (const job of jobs) {
      try {
        captures.push(...(await captureScenario(phone, job, options.language)));
      } catch (error) {
        await reportFailure(phone, job, error);
      }
    }
    console.log(`Captured ${jobs[0]?.route.pattern}; ${queue.length} routes are queued`);
  }
  await phone.page.close();
  return captures;
}

async function writeSheets(browser: Browser, queue: Sheet[]): Promise<void> {
  const page = await browser.newPage();
  for (let sheet = queue.shift(); sheet; sheet = queue.shift()) {
    console.log(await writeSheet(page, sheet));
  }
}

async function runWorkers(batches: Job[][]): Promise<void> {
  const workerCount = Math.min(options.workers, batches.length);
  const browsers = await Promise.all(
    Array.from({ length: workerCount }, () => chromium.launch(BROWSER_OPTIONS)),
  );
  try {
    const captures = await Promise.all(browsers.map((browser) => captureBatches(browser, batches)));
    const sheets = layOutSheets(captures.flat());
    await Promise.all(browsers.map((browser) => writeSheets(browser, sheets)));
  } finally {
    await Promise.all(browsers.map((browser) => browser.close()));
  }
}

async function captureAllRoutes(): Promise<void> {
  const scenarios = listScenarios().filter(
    ({ route, state }) => route.pattern.match(options.route) && options.state.includes(state),
  );
  if (scenarios.length === 0) throw new Error('No scenario matches --route and --state');
  const isFullRun = !values.language && !values.state && !values.route;
  if (isFullRun) rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

  buildPreview();
  const [demoServers, emptyServers] = await Promise.all([
    startServers({ hasDemoData: true, frozenTime: CAPTURE_TIME }),
    startServers({ hasDemoData: false, frozenTime: CAPTURE_TIME }),
  ]);
  try {
    const logins = await createLogins(demoServers, emptyServers);
    await runWorkers(await createJobBatches(scenarios, logins));
  } finally {
    await Promise.all([demoServers.stop(), emptyServers.stop()]);
  }
}

void captureAllRoutes();
