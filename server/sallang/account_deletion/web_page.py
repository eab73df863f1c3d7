"""The web page on which a user deletes an account without the app, as Google Play requires."""

from flask import Blueprint, Response, make_response, render_template, request

from sallang.account_deletion.messages import ERROR_TEXTS, LANGUAGE_NAMES, PAGE_TEXTS
from sallang.account_deletion.service import delete_user
from sallang.auth.codes import consume_code, send_code
from sallang.auth.schemas import CodeRequest, CodeVerification
from sallang.core.errors import ApiError
from sallang.core.locales import Locale
from sallang.core.request_parsing import validate_input
from sallang.core.transactions import transaction
from sallang.users.service import find_user_by_identifier

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
)

blueprint = Blueprint("web_page", __name__)


def get_page_locale() -> Locale:
    language = request.args.get("lang")
    if language not in list(Locale):
        language = request.accept_languages.best_match(list(Locale), default=Locale.KO)
    return Locale(str(language))


def render_page(step: str, error: ApiError | None = None) -> Response:
    locale = get_page_locale()
    html = render_template(
        "account_deletion.html",
        step=step,
        locale=locale,
        language_names=LANGUAGE_NAMES,
        texts={name: text[locale] for name, text in PAGE_TEXTS.items()},
        identifier=request.form.get("identifier", ""),
        error_text=error and ERROR_TEXTS.get(error.code, ERROR_TEXTS["invalid_input"])[locale],
    )
    headers = {"Content-Security-Policy": CONTENT_SECURITY_POLICY, "Cache-Control": "no-store"}
    return make_response(html, error.status if error else 200, headers)


@blueprint.get("/account-deletion")
def show_identifier_form() -> Response:
    return render_page("identifier")


@blueprint.post("/account-deletion")
def send_deletion_code() -> Response:
    try:
        code_request = validate_input(CodeRequest, request.form.to_dict())
        send_code(code_request.identifier, get_page_locale())
    except ApiError as error:
        return render_page("identifier", error)
    return render_page("code")


@blueprint.post("/account-deletion/confirmation")
def confirm_deletion() -> Response:
    try:
        verification = validate_input(CodeVerification, request.form.to_dict())
        with transaction():
            consume_code(verification.identifier, verification.code)
            user = find_user_by_identifier(verification.identifier)
            if user is not None:
                delete_user(user.id)
    except ApiError as error:
        return render_page("code", error)
    return render_page("deleted" if user else "no_account")
