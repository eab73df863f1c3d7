import axios, {
  AxiosError,
  CanceledError,
  getAdapter,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';

import { client } from '@/network/generated/client.gen';

const { default: PhoneFormData } = jest.requireActual('react-native/Libraries/Network/FormData');

type UploadReply = { status: number; data: object } | 'stall';

export interface RecordedUpload {
  config: InternalAxiosRequestConfig;
  /** The parts as React Native hands them to the phone's network stack. */
  parts: { fieldName: string; string?: string; uri?: string; name?: string; type?: string }[];
}

const originalAdapter = axios.defaults.adapter;
const originalFormData = globalThis.FormData;

// axios recognizes the FormData that was global when it loaded: React Native's on a phone, but
// Node's here.
Object.setPrototypeOf(PhoneFormData.prototype, originalFormData.prototype);

afterEach(() => {
  client.setConfig({ adapter: originalAdapter });
  globalThis.FormData = originalFormData;
});

export function createUploadError(status: number, code: string, details = {}): UploadReply {
  return { status, data: { code, message: code, details } };
}

/**
 * Answers multipart requests, which msw cannot read in React Native's FormData. Each takes the
 * next of `replies`; after those, requests succeed.
 */
export function mockUploads(...replies: UploadReply[]): RecordedUpload[] {
  const uploads: RecordedUpload[] = [];
  globalThis.FormData = PhoneFormData;
  const adapter: AxiosAdapter = async (config) => {
    if (!(config.data instanceof PhoneFormData)) return getAdapter(originalAdapter)(config);
    uploads.push({ config, parts: config.data.getParts() });
    const reply = replies.shift() ?? { status: 201, data: {} };
    if (reply === 'stall') {
      return new Promise((_resolve, reject) => {
        config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      });
    }
    const response = { ...reply, statusText: '', headers: {}, config };
    if (reply.status >= 400) throw new AxiosError('', '', config, null, response);
    return response;
  };
  client.setConfig({ adapter });
  return uploads;
}
