import type { Locator, Page } from '@playwright/test';
import { createInstance } from 'i18next';

import type { Language } from '../../src/i18n/languages';
import { en } from '../../src/i18n/locales/en';
import { ja } from '../../src/i18n/locales/ja';
import { ko } from '../../src/i18n/locales/ko';
import { zh } from '../../src/i18n/locales/zh';

import type { Step, TranslationKey } from './scenarios/definitions';

const CONTROL = ':is(button, [role=button], [role=tab], [role=radio], [role=checkbox]):visible';

const translations = createInstance();
void translations.init({ resources: { ko, en, ja, zh }, initAsync: false });

/** Returns the source of a regular expression for the key's text, with any placeholder values. */
function getTextSource(language: Language, key: TranslationKey): string {
  const [namespace = '', path = ''] = key.split(':');
  const template: unknown = translations.getResource(language, namespace, path);
  if (typeof template !== 'string') throw new Error(`${language} has no translation ${key}`);
  return template
    .split(/\{\{\w+\}\}/)
    .map((part) => part.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s+/g, '\\s+'))
    .join('.+');
}

/** Locates the visible elements whose whole text is the translation of one of `keys`. */
export function getByKeys(page: Page, language: Language, ...keys: TranslationKey[]): Locator {
  const source = keys.map((key) => getTextSource(language, key)).join('|');
  return page.getByText(new RegExp(`^(${source})$`)).filter({ visible: true });
}

export async function performStep(page: Page, language: Language, step: Step): Promise<void> {
  const sheets = page.getByRole('dialog');
  const scope = (await sheets.count()) > 0 ? sheets.last() : page.locator('body');
  const source = step.action === 'pressText' ? step.text : getTextSource(language, step.key);
  // A row's text may continue with further details after a separator.
  const label = new RegExp(`(^|· )${source}($| ·)`);
  if (step.action === 'fill') {
    return scope
      .getByRole('textbox', { name: label })
      .or(scope.getByRole('searchbox', { name: label }))
      .first()
      .fill(step.value);
  }
  const controls = scope.locator(CONTROL);
  await controls
    .and(scope.getByLabel(label))
    .or(controls.filter({ has: page.getByText(label) }))
    .first()
    .click();
}
