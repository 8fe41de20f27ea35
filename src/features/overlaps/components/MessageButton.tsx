import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Overlap, type SharedTrip } from '../../../api/types';
import { Button } from '../../../components/Button';
import { showError } from '../../../components/messages';
import { useServices } from '../../../services/DeviceServices';
import { formatDateRange } from '../../../utils/dateFormats';
import { getFirstName } from '../../../utils/text';
import { getOverlapRange } from '../overlapIndex';

type MessageButtonProps = { overlap: Overlap } | { visit: SharedTrip };

/** Opens the share sheet with a line that suggests meeting. */
export function MessageButton(props: MessageButtonProps): ReactNode {
  const { t } = useTranslation('overlaps');
  const { system } = useServices();
  const isOverlap = 'overlap' in props;
  const friendTrip = isOverlap ? props.overlap.friendTrip : props.visit;
  const name = getFirstName(friendTrip.ownerName);
  const dates = formatDateRange(isOverlap ? getOverlapRange(props.overlap) : friendTrip);
  const message = t(isOverlap ? 'message.overlap' : 'message.visit', {
    name,
    city: friendTrip.city.name,
    dates,
  });
  return (
    <Button
      variant="tonal"
      icon="chatbubble-outline"
      label={t('message.action', { name })}
      onPress={() => system.shareText(message).catch(showError)}
    />
  );
}
