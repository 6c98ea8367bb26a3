{% extends "sharing/item.html" %}
{% load i18n photo_paths %}

{% block introduction %}
  <h1>{{ title }}</h1>
  {% if byline %}<p class="byline">{{ byline }}</p>{% endif %}
  {% if mural.public_address %}<p class="details">{{ mural.public_address }}</p>{% endif %}
  {% if mural.is_gone %}<p class="details">{% translate "This work is no longer on the wall." %}</p>{% endif %}
  {% if mural.description %}<p class="description">{{ mural.description }}</p>{% endif %}
{% endblock %}

{% block details %}
  {% if mural.owner.is_active %}
    <p class="label">{% blocktranslate with handle=mural.owner.handle %}Added by @{{ handle }}{% endblocktranslate %}</p>
  {% endif %}
  <div class="grid">
    {% for photo in other_photos %}
      <a href="{{ photo.id|photo_path }}"><img src="{{ photo.id|thumbnail_path }}" alt="{{ title }}" loading="lazy"></a>
    {% endfor %}
  </div>
{% endblock %}
