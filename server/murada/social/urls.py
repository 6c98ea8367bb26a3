from django.urls import path

from murada.social.views import blocks, comments, follows, reactions

urlpatterns = [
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
