import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/IconTile';
import { SwitchRow } from '../../../components/SwitchRow';

interface DiscoverableSwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function DiscoverableSwitch(props: DiscoverableSwitchProps): ReactNode {
  const { t } = useTranslation('profile', { keyPrefix: 'discoverable' });
  return (
    <SwitchRow
      leading={<IconTile icon="search-outline" />}
      title={t('title')}
      subtitle={t('subtitle')}
      {...props}
    />
  );
}
