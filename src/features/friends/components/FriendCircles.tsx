import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CirclesSection } from './CirclesSection';
import { type Circle } from '../../../api/types';
import { CollapsibleGroup } from '../../../components/CollapsibleGroup';
import { OptionRow } from '../../../components/OptionRow';
import { applyMembership, isCircleFull, MAX_MEMBER_COUNT } from '../circleForm';
import { useUpdateCircle } from '../hooks/useCircles';

/** A checkbox for each of the user's circles, which adds or removes the friend at once. */
export function FriendCircles({ friendId }: { friendId: string }): ReactNode {
  return (
    <CirclesSection
      renderCircles={(circles) => (
        <CollapsibleGroup>
          {circles.map((circle) => (
            <MembershipRow key={circle.id} circle={circle} friendId={friendId} />
          ))}
        </CollapsibleGroup>
      )}
    />
  );
}

function MembershipRow({ circle, friendId }: { circle: Circle; friendId: string }): ReactNode {
  const { t } = useTranslation('friends');
  const update = useUpdateCircle(circle.id);
  const displayedCircle = update.isPending ? { ...circle, ...update.variables } : circle;
  const { memberIds } = displayedCircle;
  const isMember = memberIds.includes(friendId);
  const isDisabled = !isMember && isCircleFull(displayedCircle);
  return (
    <OptionRow
      role="checkbox"
      title={circle.name}
      subtitle={
        isDisabled
          ? t('circle.memberLimit', { max: MAX_MEMBER_COUNT })
          : t('friendCount', { count: memberIds.length })
      }
      isSelected={isMember}
      disabled={isDisabled}
      onPress={() => update.mutate({ memberIds: applyMembership(memberIds, friendId, !isMember) })}
    />
  );
}
