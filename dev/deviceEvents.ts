import { STORAGE_KEYS } from './storageKeys';

/** Something that a phone would have done, such as showing a notification or a share sheet. */
export interface DeviceEvent {
  type: string;
  text: string;
}

export function listDeviceEvents(): DeviceEvent[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEYS.deviceEvents) ?? '[]');
}

/** Records an event for the toolbar and for Playwright's `listDeviceEvents`. */
export function recordDeviceEvent(type: string, text = ''): void {
  const events = [...listDeviceEvents(), { type, text }];
  localStorage.setItem(STORAGE_KEYS.deviceEvents, JSON.stringify(events));
}
