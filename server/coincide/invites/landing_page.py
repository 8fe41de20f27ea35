"""The web side of an invite link: its page, and the files that let iOS and Android open it in the app."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse, JSONResponse
from fastapi.staticfiles import StaticFiles
from jinja2 import Environment, PackageLoader, StrictUndefined

from coincide.auth.client_ip import ClientIp
from coincide.config import Settings
from coincide.context import Context
from coincide.errors import NotFoundError, RateLimitError
from coincide.invites.codes import normalize_invite_code
from coincide.invites.rate_limits import limit_invite_lookups
from coincide.invites.service import INVITE_LIFETIME, find_invite_preview

TEMPLATES = Environment(loader=PackageLoader("coincide.invites"), autoescape=True, undefined=StrictUndefined)
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    # The page's URL holds the invite code, which must not reach the app stores.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(include_in_schema=False)
router.mount("/static", StaticFiles(packages=[("coincide.invites", "static")]))


@router.get("/i/{code}")
def get_landing_page(context: Context, client_ip: ClientIp, code: str) -> HTMLResponse:
    try:
        limit_invite_lookups(context, client_ip)
    except RateLimitError as error:
        response = render_page(context.settings, "rate_limited.html", status_code=429)
        response.headers.update(error.headers)
        return response
    code = normalize_invite_code(code)
    with context.open_read_session() as session:
        invite = find_invite_preview(session, code=code)
    if invite is None:
        return render_page(
            context.settings,
            "invite_invalid.html",
            status_code=404,
            code=code,
            lifetime_days=INVITE_LIFETIME.days,
        )
    return render_page(context.settings, "invite_open.html", status_code=200, invite=invite)


@router.get("/.well-known/apple-app-site-association")
def get_apple_association(context: Context) -> JSONResponse:
    settings = context.settings
    if settings.apple_team_id is None:
        raise NotFoundError("not_found", "APPLE_TEAM_ID is not configured")
    details = {
        "appIDs": [f"{settings.apple_team_id}.{settings.app_bundle_id}"],
        "components": [{"/": "/i/*"}],
    }
    return JSONResponse({"applinks": {"details": [details]}})


@router.get("/.well-known/assetlinks.json")
def get_android_association(context: Context) -> JSONResponse:
    settings = context.settings
    if not settings.android_certificate_fingerprints:
        raise NotFoundError("not_found", "ANDROID_CERTIFICATE_FINGERPRINTS is not configured")
    target = {
        "namespace": "android_app",
        "package_name": settings.app_bundle_id,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return JSONResponse([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])


def render_page(
    settings: Settings, template_name: str, *, status_code: int, **variables: object
) -> HTMLResponse:
    html = TEMPLATES.get_template(template_name).render(
        variables, app_store_url=settings.app_store_url, play_store_url=settings.play_store_url
    )
    return HTMLResponse(html, status_code, PAGE_HEADERS)
