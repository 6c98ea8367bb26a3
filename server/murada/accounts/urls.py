from django.urls import path

from murada.accounts.views import me, sign_in

urlpatterns = [
    path("auth/magic", sign_in.SignInLinkView.as_view()),
    path("auth/verify", sign_in.VerificationView.as_view()),
    path("auth/refresh", sign_in.RefreshView.as_view()),
    path("auth/sign-out", sign_in.SignOutView.as_view()),
    path("sign-in/link", sign_in.SignInLinkPage.as_view(), name="sign_in_link"),
    path("me", me.MeView.as_view()),
    path("me/device", me.DeviceView.as_view()),
]
