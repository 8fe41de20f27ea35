from itertools import chain

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from coincide.account import deletion
from coincide.account.archive import stream_archive
from coincide.account.export import load_account_export
from coincide.auth.dependencies import Caller
from coincide.context import Context
from coincide.documents.downloads import build_download_headers, describe_download
from coincide.users.locks import lock_user, lock_users
from coincide.users.models import User

ZIP_MIME_TYPE = "application/zip"

router = APIRouter(tags=["account"])


@router.get(
    "/me/export", response_class=StreamingResponse, responses={200: describe_download([ZIP_MIME_TYPE])}
)
def export_account(context: Context, caller: Caller) -> StreamingResponse:
    """Stream a ZIP archive with the caller's data as JSON, and their document files."""
    with context.begin_transaction() as session:
        # The lock excludes the user's writes, so the exported records agree with each other.
        export = load_account_export(session, user=lock_user(session, caller.user_id))
    chunks = stream_archive(export, context.adapters.file_storage)
    # The first chunk opens the first file, so a storage outage is reported as a 503.
    first_chunk = next(chunks)
    return StreamingResponse(
        chain([first_chunk], chunks),
        media_type=ZIP_MIME_TYPE,
        headers=build_download_headers("coincide-export.zip"),
    )


@router.delete("/me", status_code=204)
def delete_account(context: Context, caller: Caller) -> None:
    """Delete every row and file of the caller, and revoke their auth sessions."""
    with context.begin_transaction() as session:
        # ON DELETE SET NULL updates the invitees, and would otherwise lock their rows out of id order.
        [user] = lock_users(session, caller.user_id, also_lock=User.invited_by == caller.user_id)
        deletion.delete_account(session, settings=context.settings, user=user)
