from django import template

from murada.murals.models.photo import get_photo_path, get_thumbnail_path

register = template.Library()
register.filter("photo_path", get_photo_path)
register.filter("thumbnail_path", get_thumbnail_path)
