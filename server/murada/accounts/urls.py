from django.urls import path

from murada.accounts.views import avatars, me, providers, sign_in

urlpatterns = [
    path("auth/magic", sign_in.SignInLinkView.as_view()),
    path("auth/verify", sign_in.VerificationView.as_view()),
    path("auth/refresh", sign_in.RefreshView.as_view()),
    path("auth/sign-out", sign_in.SignOutView.as_view()),
    path("auth/apple", providers.AppleSignInView.as_view()),
    path("auth/apple/callback", providers.redirect_to_app, name="apple_callback"),
    path("auth/google", providers.GoogleSignInView.as_view()),
    path("auth/google/callback", providers.redirect_to_app),
    path("sign-in/link", sign_in.SignInLinkPage.as_view(), name="sign_in_link"),
    path("me", me.MeView.as_view()),
    path("me/device", me.DeviceView.as_view()),
    path("me/avatar", avatars.AvatarView.as_view()),
    path("avatars/<uuid:avatar_id>.jpg", avatars.serve_avatar),
]
