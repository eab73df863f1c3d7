/** Captures the given routes of the demo app; see docs/development.md. */
import { parseArgs } from 'node:util';

import type { Page } from '@playwright/test';

import { getRouteIdentifier, type RouteLogin } from '../support/routeCatalog';
import { waitUntilSettled } from '../support/waits';

import {
  openPhone,
  runWithDemoApp,
  writeContactSheet,
  type Capture,
  type Variant,
} from './capture';

const TAP_TIMEOUT_MS = 10_000;

const { values: options, positionals: targets } = parseArgs({
  allowPositionals: true,
  options: {
    login: { type: 'string', default: 'guardian' },
    variant: { type: 'string', multiple: true, default: ['en'] },
  },
});

/** Parses `language[:theme[:width[:height]]]`. */
function parseVariant(text: string): Variant {
  const [language = 'en', theme, width = 390, height = 844] = text.split(':');
  return { language, theme: theme === 'dark' ? 'dark' : 'light', width: +width, height: +height };
}

/** Opens `route[>text…]`, tapping the element with each label or text in turn. */
async function openTarget(page: Page, target: string): Promise<void> {
  const [route = '/', ...texts] = target.split('>').map((part) => part.trim());
  await page.goto(route);
  await waitUntilSettled(page);
  for (const text of texts) {
    const pattern = new RegExp(text);
    const element = page.getByLabel(pattern).or(page.getByText(pattern)).filter({ visible: true });
    await element.first().click({ timeout: TAP_TIMEOUT_MS });
    await waitUntilSettled(page);
  }
}

void runWithDemoApp(async (browser, servers) => {
  for (const variantText of options.variant) {
    const variant = parseVariant(variantText);
    const identifier = getRouteIdentifier(options.login as RouteLogin);
    const page = await openPhone(browser, servers, identifier, variant);
    page.on('console', (message) => {
      if (message.type() === 'error') console.error(`${page.url()}: ${message.text()}`);
    });
    const captures: Capture[] = [];
    for (const target of targets) {
      await openTarget(page, target).catch((error) => console.error(`${target}: ${error.message}`));
      captures.push({ label: target, image: await page.screenshot() });
    }
    await page.context().close();
    const name = `${options.login}-${variantText.replaceAll(':', '-')}`;
    console.log(await writeContactSheet(browser, name, captures));
  }
});
