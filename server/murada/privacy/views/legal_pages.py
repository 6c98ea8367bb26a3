from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import translation
from django.views.decorators.http import require_safe


@require_safe
def render_legal_page(request: HttpRequest, page_name: str) -> HttpResponse:
    """`?lang=` overrides Accept-Language, since the app's language can differ from the phone's."""
    language = request.GET.get("lang", "")
    if language not in dict(settings.LANGUAGES):
        language = request.LANGUAGE_CODE
    context = {"operator": settings.OPERATOR_NAME, "contact_email": settings.CONTACT_EMAIL}
    with translation.override(language):
        response = render(request, f"privacy/{page_name}.html", context)
    response["Content-Language"] = language
    return response
