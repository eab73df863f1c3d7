import { useState } from 'react';

import { EntrySheet, type EntryDraft } from './EntrySheet';

/** Returns the function that opens the entry form, and the sheet, which the caller renders. */
export function useEntrySheet() {
  const [draft, setDraft] = useState<EntryDraft>();
  const sheet = draft && <EntrySheet draft={draft} onClose={() => setDraft(undefined)} />;
  return { openSheet: setDraft, sheet };
}
