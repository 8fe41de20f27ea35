import { type CSSProperties, type ReactNode, useEffect, useState } from 'react';

import {
  getPermissionStatus,
  PERMISSION_NAMES,
  PERMISSION_STATUSES,
  setPermissionStatus,
} from './permissions';
import { secureStore } from './services/secureStore';
import { API_URL } from '../src/api/client';
import { useAuthStore } from '../src/stores/authStore';
import { writeStoredSession } from '../src/sync/storedSession';
import { darkColors } from '../src/theme/colors';
import { fontFamilies } from '../src/theme/typography';

interface DevAccount {
  id: string;
  displayName: string;
}

/** The preview's overlay for test logins and simulated permissions. */
export function DevMenu(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isSignedIn = useAuthStore((state) => state.session !== null);
  return (
    <aside id="dev-menu" style={styles.menu}>
      {isOpen && (
        <div style={styles.panel}>
          <strong>Sign in as</strong>
          <AccountPicker />
          <strong>Permissions</strong>
          <PermissionPickers />
        </div>
      )}
      <button aria-label="Test logins" onClick={() => setIsOpen(!isOpen)} style={styles.handle}>
        {isSignedIn ? 'Dev' : 'Test logins'}
      </button>
    </aside>
  );
}

async function signInAs(account: DevAccount): Promise<void> {
  const response = await fetch(`${API_URL}/dev/accounts/${account.id}/sessions`, { method: 'POST' });
  await writeStoredSession(secureStore, await response.json());
  location.assign('/');
}

function AccountPicker(): ReactNode {
  const [accounts, setAccounts] = useState<DevAccount[] | Error>([]);
  useEffect(() => {
    fetch(`${API_URL}/dev/accounts`)
      .then((response) => response.json())
      .then(setAccounts, setAccounts);
  }, []);
  if (accounts instanceof Error) return `GET ${API_URL}/dev/accounts failed: ${accounts.message}`;
  return accounts.map((account) => (
    <button key={account.id} onClick={() => signInAs(account)} style={styles.account}>
      {account.displayName}
    </button>
  ));
}

function PermissionPickers(): ReactNode {
  return PERMISSION_NAMES.map((name) => (
    <label key={name} style={styles.permission}>
      {name}
      <select
        defaultValue={getPermissionStatus(name)}
        onChange={(event) => {
          setPermissionStatus(name, event.target.value);
          // On a phone, a permission changes in Settings and the app then returns to the foreground.
          document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
        }}
      >
        {PERMISSION_STATUSES.map((status) => (
          <option key={status}>{status}</option>
        ))}
      </select>
    </label>
  ));
}

const button = { border: 0, font: 'inherit', color: 'inherit', cursor: 'pointer' };
const styles = {
  menu: {
    position: 'fixed',
    top: '28%',
    left: 0,
    display: 'flex',
    alignItems: 'start',
    font: `13px ${fontFamilies.medium}`,
    color: darkColors.text,
  },
  panel: {
    display: 'grid',
    gap: 6,
    width: 220,
    maxHeight: '65vh',
    overflowY: 'auto',
    padding: 12,
    background: darkColors.surface,
  },
  handle: {
    ...button,
    padding: '8px 1px',
    borderRadius: '0 8px 8px 0',
    fontSize: 10,
    writingMode: 'vertical-rl',
    background: darkColors.inputBorder,
  },
  account: { ...button, padding: 8, borderRadius: 8, textAlign: 'left', background: darkColors.divider },
  permission: { display: 'flex', justifyContent: 'space-between' },
} satisfies Record<string, CSSProperties>;
