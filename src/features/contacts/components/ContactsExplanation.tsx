import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/Group';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { StatusMessage } from '../../../components/StatusMessage';

const PRIVACY_ROWS = [
  { name: 'hashed', icon: 'phone-portrait-outline' },
  { name: 'notStored', icon: 'shield-checkmark-outline' },
  { name: 'noMessages', icon: 'notifications-off-outline' },
] as const;

/** What the user reads before the system's permission prompt. */
export function ContactsExplanation(): ReactNode {
  const { t } = useTranslation('contacts', { keyPrefix: 'permission' });
  return (
    <>
      <StatusMessage icon="book" title={t('title')} message={t('message')} />
      <Group>
        {PRIVACY_ROWS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone="success" />}
            title={t(`${name}Title`)}
            subtitle={t(`${name}Hint`)}
          />
        ))}
      </Group>
    </>
  );
}
