import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { ApiError } from '@/network/apiError';

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

export interface StorageFormat {
  /** Stored with the data. A release that increments it must still read every earlier version. */
  version: number;
  /** The structure that the reader relies on. It only checks the data, and strips nothing. */
  schema: z.ZodType;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * An AsyncStorage entry of the form `{version, data}`, for data that exists only on the phone.
 * An entry of another version is left untouched, and a malformed one is moved to a backup key.
 */
export class StoredItem<Data> {
  private isReadable = false;
  private activeRead?: Promise<Data | undefined>;

  constructor(
    private readonly key: string,
    private readonly format: StorageFormat,
  ) {}

  /** Rejects with the code `update_required` if the entry has an unknown version. */
  read(): Promise<Data | undefined> {
    // Concurrent reads share one, so that a second move to a backup key cannot remove new data.
    this.activeRead ??= this.loadEntry().finally(() => (this.activeRead = undefined));
    return this.activeRead;
  }

  async write(data: Data): Promise<void> {
    if (!this.isReadable) await this.read();
    await AsyncStorage.setItem(this.key, JSON.stringify({ version: this.format.version, data }));
  }

  /** Keeps an entry that cannot be read. */
  async remove(): Promise<void> {
    if (!this.isReadable) await this.read().catch(() => undefined);
    if (this.isReadable) await AsyncStorage.removeItem(this.key);
  }

  private async loadEntry(): Promise<Data | undefined> {
    const text = await AsyncStorage.getItem(this.key);
    const data = text === null ? undefined : await this.parseEntry(text);
    this.isReadable = true;
    return data;
  }

  private async parseEntry(text: string): Promise<Data | undefined> {
    const envelope = envelopeSchema.safeParse(parseJson(text)).data;
    if (envelope && envelope.version !== this.format.version) {
      throw new ApiError('update_required', null);
    }
    if (envelope && this.format.schema.safeParse(envelope.data).success) {
      return envelope.data as Data;
    }
    await AsyncStorage.setItem(`${this.key}:malformed:${randomUUID()}`, text);
    await AsyncStorage.removeItem(this.key);
    return undefined;
  }
}
