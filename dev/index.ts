import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

import { registerApp } from '@/registerApp';

import { createFakeAdapters } from './adapters';
import { exposeAutomationApi } from './automation';
import { applyBrowserPolyfills } from './browserPolyfills';
import { emulateFontScale } from './fontScale';
import { STORAGE_KEYS } from './storageKeys';
import { mountToolbar } from './toolbar/mountToolbar';

const apiUrl =
  localStorage.getItem(STORAGE_KEYS.apiUrl) ??
  process.env.EXPO_PUBLIC_API_URL ??
  'http://localhost:8000';

const fontScale = localStorage.getItem(STORAGE_KEYS.fontScale);

applyBrowserPolyfills();
exposeAutomationApi();
if (fontScale) emulateFontScale(Number(fontScale));

// Skia reads the CanvasKit global when a route imports it, so it must be loaded first.
void LoadSkiaWeb({ locateFile: () => canvasKitUrl }).then(() => {
  registerApp(createFakeAdapters(), apiUrl);
  if (!localStorage.getItem(STORAGE_KEYS.isToolbarHidden)) mountToolbar();
});
