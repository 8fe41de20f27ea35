import { type OwnTrip } from '../../api/types';
import { type IconName } from '../../components/Icon';

export type Audience = Pick<OwnTrip, 'visibility' | 'circleId'>;

export const VISIBILITY_ICONS: Record<Audience['visibility'], IconName> = {
  everyone: 'people',
  circle: 'people-circle',
  private: 'lock-closed',
};
