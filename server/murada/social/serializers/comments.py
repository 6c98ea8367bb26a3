from rest_framework import serializers

MAX_COMMENT_LENGTH = 500


class CommentEditSerializer(serializers.Serializer):
    body = serializers.CharField(max_length=MAX_COMMENT_LENGTH)


class NewCommentSerializer(CommentEditSerializer):
    id = serializers.UUIDField(source="comment_id")
