import { readEnvironment } from '@/config/environment';
import { createDeviceAdapters } from '@/device/deviceAdapters';
import { registerApp } from '@/registerApp';

registerApp(createDeviceAdapters(), readEnvironment().apiUrl);
