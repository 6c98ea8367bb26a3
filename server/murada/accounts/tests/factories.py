import factory

from murada.accounts.models import Block, User, UserFollow


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    handle = factory.Sequence(lambda index: f"user{index}")
    email = factory.LazyAttribute(lambda user: f"{user.handle}@example.com")
    display_name = factory.Sequence(lambda index: f"User {index}")


class UserFollowFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = UserFollow

    follower = factory.SubFactory(UserFactory)
    followee = factory.SubFactory(UserFactory)


class BlockFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Block

    blocker = factory.SubFactory(UserFactory)
    blocked = factory.SubFactory(UserFactory)
