import { useEffect, useState, type CSSProperties } from 'react';

import { getLanguage } from '@/i18n';
import { anonymousClient } from '@/network/apiClient';
import { requestCode, verifyCode } from '@/network/generated';
import { endSession, startSession } from '@/services/session';

import { listDeviceEvents } from '../deviceEvents';
import {
  findSignInCode,
  getLoginIdentifier,
  TEST_LOGINS,
  type OutboxMessage,
  type TestLogin,
} from '../testLogins';

const POLL_INTERVAL_MS = 1_500;
const VISIBLE_LINE_COUNT = 6;

async function fetchOutbox(): Promise<OutboxMessage[]> {
  return (await anonymousClient.get<{ items: OutboxMessage[] }>('/dev/outbox')).data.items;
}

/** Signs in through the real flow, with the code from the outbox. */
async function signInAs(login: TestLogin): Promise<void> {
  const identifier = getLoginIdentifier(login);
  await endSession();
  await requestCode({ body: { identifier, locale: getLanguage() } });
  const code = findSignInCode(await fetchOutbox(), identifier);
  startSession((await verifyCode({ body: { identifier, code } })).data);
}

function RecentLines({ title, lines }: { title: string; lines: string[] }) {
  return (
    <section>
      <b>{title}</b>
      {lines.length === 0 && <p style={styles.line}>Nothing yet</p>}
      {lines
        .slice(-VISIBLE_LINE_COUNT)
        .reverse()
        .map((line, index) => (
          <p key={index} style={styles.line}>
            {line}
          </p>
        ))}
    </section>
  );
}

function Panel({ onClose }: { onClose: () => void }) {
  const [messages, setMessages] = useState<OutboxMessage[]>([]);
  const [errorMessage, setErrorMessage] = useState('');
  const showError = (error: Error) => setErrorMessage(error.message);

  useEffect(() => {
    const refreshOutbox = () => void fetchOutbox().then(setMessages, showError);
    refreshOutbox();
    const intervalId = setInterval(refreshOutbox, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <div style={styles.panel}>
      <section>
        <b>Sign in as</b>
        <br />
        {TEST_LOGINS.map((login) => (
          <button
            key={login}
            style={styles.login}
            onClick={() => void signInAs(login).then(onClose, showError)}
          >
            {login}
          </button>
        ))}
        <p role="alert">{errorMessage}</p>
      </section>
      <RecentLines
        title="Outbox"
        lines={messages.map(({ channel, recipient, text }) => `${channel} ${recipient}: ${text}`)}
      />
      <RecentLines
        title="Phone"
        lines={listDeviceEvents().map(({ type, text }) => `${type} ${text}`)}
      />
    </div>
  );
}

export function Toolbar() {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <div style={styles.toolbar}>
      {isExpanded && <Panel onClose={() => setIsExpanded(false)} />}
      <button
        aria-label="Development toolbar"
        aria-expanded={isExpanded}
        style={styles.toggle}
        onClick={() => setIsExpanded(!isExpanded)}
      >
        DEV
      </button>
    </div>
  );
}

const DARK_SURFACE = { background: '#1d2530', color: 'white', border: 0 };

const styles = {
  toolbar: {
    position: 'fixed',
    top: '22%',
    right: 0,
    display: 'flex',
    alignItems: 'flex-start',
    font: '12px system-ui',
  },
  toggle: {
    ...DARK_SURFACE,
    padding: '10px 1px',
    borderRadius: '6px 0 0 6px',
    font: 'bold 10px system-ui',
    writingMode: 'vertical-rl',
    cursor: 'pointer',
  },
  panel: {
    ...DARK_SURFACE,
    width: 260,
    maxHeight: '60vh',
    overflow: 'auto',
    padding: 12,
    borderRadius: 10,
  },
  login: { margin: '6px 6px 0 0', padding: '6px 10px', cursor: 'pointer' },
  line: { margin: '6px 0', opacity: 0.85, overflowWrap: 'anywhere' },
} satisfies Record<string, CSSProperties>;
