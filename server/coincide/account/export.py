"""The content of a data export. It holds nothing about other users that the API would not return."""

from collections.abc import Sequence
from dataclasses import dataclass

from pydantic import BaseModel, RootModel
from sqlalchemy import select
from sqlalchemy.orm import Session, undefer

from coincide.account.schemas import ExportedDocument, ExportedInvite, SentFriendRequest
from coincide.circles.queries import list_circles
from coincide.documents.file_types import build_file_name
from coincide.documents.models import Document
from coincide.documents.queries import select_own_documents
from coincide.friends.models import FriendRequest
from coincide.friends.queries import list_friend_requests, list_friends
from coincide.invites.models import Invite
from coincide.notifications.queries import list_notifications
from coincide.trips.queries import list_own_trips
from coincide.trips.schemas import OwnTrip
from coincide.users.models import User
from coincide.users.schemas import Profile


@dataclass(frozen=True, kw_only=True)
class AccountExport:
    """Both mappings are keyed by the path in the archive."""

    records: dict[str, BaseModel | Sequence[BaseModel]]
    file_keys: dict[str, str]


def load_account_export(session: Session, *, user: User) -> AccountExport:
    documents = session.scalars(select_own_documents(user.id).options(undefer(Document.extracted)))
    documents_by_path = {f"documents/{build_file_name(document)}": document for document in documents}
    invites = session.scalars(select(Invite).filter_by(inviter_id=user.id).order_by(Invite.created_at))
    sent_requests = session.scalars(
        select(FriendRequest).filter_by(sender_id=user.id).order_by(FriendRequest.created_at)
    )
    return AccountExport(
        records={
            "profile.json": Profile.model_validate(user),
            "trips.json": RootModel[list[OwnTrip]](list_own_trips(session, owner_id=user.id)),
            "friends.json": list_friends(session, user_id=user.id),
            "circles.json": list_circles(session, owner_id=user.id),
            "friend_requests_received.json": list_friend_requests(session, recipient_id=user.id),
            "friend_requests_sent.json": [SentFriendRequest.model_validate(row) for row in sent_requests],
            "invites.json": [ExportedInvite.model_validate(invite) for invite in invites],
            "notifications.json": list_notifications(session, recipient_id=user.id),
            "documents.json": [
                ExportedDocument(document=document, extracted=document.extracted, file_path=path)
                for path, document in documents_by_path.items()
            ],
        },
        file_keys={path: document.file_key for path, document in documents_by_path.items()},
    )
