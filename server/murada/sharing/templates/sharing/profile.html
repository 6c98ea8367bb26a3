{% extends "sharing/item.html" %}
{% load i18n photo_paths %}

{% block cover_class %}banner{% endblock %}

{% block introduction %}
  <h1>{{ title }}</h1>
  <p class="details">
    @{{ profile_user.handle }}
    {% if profile_user.is_artist %}· {% translate "Artist" %}{% endif %}
    · {% blocktranslate count count=profile_user.follower_count %}{{ count }} follower{% plural %}{{ count }} followers{% endblocktranslate %}
  </p>
  {% if profile_user.bio %}<p class="description">{{ profile_user.bio }}</p>{% endif %}
{% endblock %}

{% block details %}
  <div class="grid">
    {% for mural in murals %}
      {% if mural.cover_photo %}
        <a href="/m/{{ mural.id }}"><img src="{{ mural.cover_photo.id|thumbnail_path }}" alt="{{ mural.title }}" loading="lazy"></a>
      {% endif %}
    {% endfor %}
  </div>
{% endblock %}
