from django.urls import path

from murada.social.views import blocks, comments, favourites, feed, follows, profiles, reactions

urlpatterns = [
    path("feed", feed.FeedView.as_view()),
    path("users/<str:handle>", profiles.ProfileView.as_view()),
    path("users/<str:handle>/murals", profiles.ProfileMuralsView.as_view()),
    path("users/<str:handle>/routes", profiles.ProfileRoutesView.as_view()),
    path("users/<str:handle>/followers", profiles.FollowersView.as_view()),
    path("users/<str:handle>/following", profiles.FolloweesView.as_view()),
    path("me/saved-murals", favourites.SavedMuralsView.as_view()),
    path("me/saved-routes", favourites.SavedRoutesView.as_view()),
    path("me/followed-routes", favourites.FollowedRoutesView.as_view()),
    path("likes", reactions.LikesView.as_view()),
    path("saves", reactions.SavesView.as_view()),
    path("follows", follows.FollowsView.as_view()),
    path("follows/<str:target_type>/<uuid:target_id>", follows.FollowView.as_view()),
    path("me/followers/<uuid:user_id>", follows.FollowerView.as_view()),
    path("me/follow-requests", follows.FollowRequestsView.as_view()),
    path("me/follow-requests/<uuid:user_id>", follows.FollowRequestView.as_view()),
    path("blocks", blocks.BlocksView.as_view()),
    path("blocks/<uuid:user_id>", blocks.BlockView.as_view()),
    path("murals/<uuid:mural_id>/comments", comments.CommentsView.as_view()),
    path("comments/<uuid:comment_id>", comments.CommentView.as_view()),
]
