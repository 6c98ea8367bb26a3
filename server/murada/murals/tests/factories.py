import factory
from django.utils import timezone

from murada.accounts.tests.factories import UserFactory
from murada.murals.models import Comment, Mural, Photo
from murada.murals.models.photo import UploadState
from murada.murals.signals import murals_changed


class MuralFactory(factory.django.DjangoModelFactory):
    """A published public mural in Poblenou, with one processed photo."""

    class Meta:
        model = Mural
        skip_postgeneration_save = True

    owner = factory.SubFactory(UserFactory)
    title = factory.Sequence(lambda index: f"Mural {index}")
    lat = 41.400123
    lng = 2.198456
    published_at = factory.LazyFunction(timezone.now)
    photo_count = 1

    @factory.post_generation
    def add_cover_photo(self, create, extracted):
        self.cover_photo = PhotoFactory(mural=self)
        self.save(update_fields=["cover_photo"])
        murals_changed.send(Mural, mural_ids=[self.id])


class PhotoFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Photo

    position = 0
    upload_state = UploadState.UPLOADED
    width = 1200
    height = 900


class CommentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Comment

    mural = factory.SubFactory(MuralFactory)
    author = factory.SubFactory(UserFactory)
    body = "Best seen at sunset."
