import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Page } from '@playwright/test';

import type { Appearance } from './appearances';
import { OUTPUT_DIRECTORY } from './capture';
import { SCREEN_STATES, type ScreenState } from './scenarios/definitions';

/** Holds every capture at full size. */
export const CAPTURE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'captures');

const MAX_SHEET_EDGE = 2000;
const CAPTION_HEIGHT = 15;
const COLUMN_GAP = 8;

const SHEET_STYLE = `
  body { margin: 0 }
  main { display: inline-flex; gap: ${COLUMN_GAP}px; background: #8fa3a9 }
  p { margin: 0; font: 11px/${CAPTION_HEIGHT}px system-ui; white-space: nowrap; overflow: hidden }
  img { display: block; width: 100% }
`;

export interface Capture {
  language: string;
  appearance: Appearance;
  state: ScreenState;
  label: string;
  filePath: string;
  height: number;
}

export interface Sheet {
  name: string;
  columns: Capture[][];
}

/** Returns the height of the longest capture that fits in a sheet's column. */
export function getMaxCaptureHeight({ sheetScale }: Appearance): number {
  return Math.floor((MAX_SHEET_EDGE - CAPTION_HEIGHT) / sheetScale);
}

function getImageWidth({ width, sheetScale }: Appearance): number {
  return Math.floor(width * sheetScale);
}

function getColumnHeight(captures: Capture[]): number {
  return captures.reduce(
    (total, { height, appearance }) => total + height * appearance.sheetScale + CAPTION_HEIGHT,
    0,
  );
}

/** Puts each capture into the first column that has room for it. */
function packColumns(captures: Capture[]): Capture[][] {
  const columns: Capture[][] = [];
  for (const capture of captures) {
    const column = columns.find(
      (candidate) => getColumnHeight([...candidate, capture]) <= MAX_SHEET_EDGE,
    );
    if (column) column.push(capture);
    else columns.push([capture]);
  }
  return columns;
}

function compareCaptures(first: Capture, second: Capture): number {
  const stateOrder = SCREEN_STATES.indexOf(first.state) - SCREEN_STATES.indexOf(second.state);
  return stateOrder || first.label.localeCompare(second.label);
}

/** `captures` share their language and appearance. */
function layOutSeries(seriesName: string, captures: Capture[]): Sheet[] {
  const columns = packColumns(captures.toSorted(compareCaptures));
  const columnWidth = getImageWidth(captures[0]!.appearance) + COLUMN_GAP;
  const columnCount = Math.floor(MAX_SHEET_EDGE / columnWidth);
  return Array.from({ length: Math.ceil(columns.length / columnCount) }, (_, index) => {
    const sheetColumns = columns.slice(index * columnCount, (index + 1) * columnCount);
    const states = new Set(sheetColumns.flat().map(({ state }) => state));
    const sheetNumber = String(index + 1).padStart(2, '0');
    return { name: [seriesName, sheetNumber, ...states].join('-'), columns: sheetColumns };
  });
}

/** Names each sheet `language-appearance-number-states`. */
export function layOutSheets(captures: Capture[]): Sheet[] {
  const series = new Map<string, Capture[]>();
  for (const capture of captures) {
    const seriesName = `${capture.language}-${capture.appearance.name}`;
    series.set(seriesName, [...(series.get(seriesName) ?? []), capture]);
  }
  return [...series].flatMap(([seriesName, seriesCaptures]) =>
    layOutSeries(seriesName, seriesCaptures),
  );
}

function renderColumn(captures: Capture[]): string {
  const figures = captures.map(
    ({ state, label, filePath }) =>
      `<p><b>${state}</b> ${label.replace(/\[\w+\]/, '*')}</p><img src="${pathToFileURL(filePath)}">`,
  );
  return `<div style="width: ${getImageWidth(captures[0]!.appearance)}px">${figures.join('')}</div>`;
}

/** Returns the path of the image. */
export async function writeSheet(page: Page, { name, columns }: Sheet): Promise<string> {
  // Only a page that is itself a file may load the captures from disk.
  const htmlPath = path.resolve(CAPTURE_DIRECTORY, `${name}.html`);
  writeFileSync(
    htmlPath,
    `<!doctype html><style>${SHEET_STYLE}</style><main>${columns.map(renderColumn).join('')}</main>`,
  );
  await page.setViewportSize({ width: MAX_SHEET_EDGE, height: MAX_SHEET_EDGE });
  await page.goto(pathToFileURL(htmlPath).href);
  const sheetPath = path.resolve(OUTPUT_DIRECTORY, `${name}.jpg`);
  await page.locator('main').screenshot({ path: sheetPath, quality: 92 });
  rmSync(htmlPath);
  return sheetPath;
}
