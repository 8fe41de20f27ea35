from uuid import UUID

from sqlalchemy import ColumnElement, false, or_, select
from sqlalchemy.orm import Session

from coincide.errors import NotFoundError
from coincide.users.models import User

NO_USERS = false()


def lock_users(session: Session, *user_ids: UUID, also_lock: ColumnElement[bool] = NO_USERS) -> list[User]:
    """Lock the user rows until the transaction ends, and return them in the order of `user_ids`.

    Every write takes this lock first. It makes per-user limits exact and excludes a concurrent
    account deletion. Rows are locked in id order, which prevents deadlocks. The rows that match
    `also_lock` are locked in the same order and not returned.
    """
    condition = or_(User.id.in_(user_ids), also_lock)
    statement = select(User).where(condition).order_by(User.id).with_for_update(key_share=True)
    users_by_id = {user.id: user for user in session.scalars(statement)}
    if missing_ids := set(user_ids) - users_by_id.keys():
        raise NotFoundError("user_not_found", f"user_id={missing_ids.pop()} does not exist")
    return [users_by_id[user_id] for user_id in user_ids]


def lock_user(session: Session, user_id: UUID) -> User:
    return lock_users(session, user_id)[0]


def lock_caller_and_user(session: Session, *, caller_id: UUID, user_id: UUID) -> None:
    """Accept a `user_id` that does not exist, because an error would reveal which accounts do."""
    lock_users(session, caller_id, also_lock=User.id == user_id)
