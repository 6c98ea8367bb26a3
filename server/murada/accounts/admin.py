from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.forms import ModelForm
from django.http import HttpRequest

from murada.accounts.models import User
from murada.accounts.services.avatars import remove_avatar
from murada.accounts.services.sessions import end_user_sessions
from murada.accounts.services.users import update_user

PROFILE_FIELDS = ["handle", "display_name", "bio", "is_artist", "is_moderator"]


@admin.register(User)
class UserAdmin(admin.ModelAdmin):
    """Users are created by signing in, and deleted by the account deletion job."""

    list_display = ["handle", "email", "status", "is_artist", "is_moderator", "created_at"]
    list_filter = ["status", "is_artist", "is_moderator"]
    search_fields = ["handle", "email"]
    ordering = ["handle"]
    readonly_fields = ["email", "status", "open_report_count", "follower_count", "created_at"]
    fields = [*PROFILE_FIELDS, *readonly_fields]
    actions = ["sign_out_everywhere", "remove_avatars"]
    show_full_result_count = False

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def save_model(self, request: HttpRequest, obj: User, form: ModelForm, change: bool) -> None:
        update_user(user=obj, **form.cleaned_data)

    @admin.action(description="Sign out on every device", permissions=["change"])
    def sign_out_everywhere(self, request: HttpRequest, users: QuerySet[User]) -> None:
        for user in users:
            end_user_sessions(user=user)

    @admin.action(description="Remove avatar", permissions=["change"])
    def remove_avatars(self, request: HttpRequest, users: QuerySet[User]) -> None:
        for user in users:
            remove_avatar(user=user)
