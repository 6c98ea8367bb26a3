{% extends "sharing/item.html" %}
{% load i18n photo_paths %}

{% block cover_class %}banner{% endblock %}
{% block button_class %}route{% endblock %}

{% block introduction %}
  <h1>{{ title }}</h1>
  {% if route.owner %}
    <p class="byline">{% blocktranslate with name=route.owner.display_name %}By {{ name }}{% endblocktranslate %}</p>
  {% endif %}
  <p class="details route">{{ summary }}</p>
  {% if route.description %}<p class="description">{{ route.description }}</p>{% endif %}
{% endblock %}

{% block details %}
  {% if drawing %}
    <svg class="drawing" viewBox="0 0 {{ drawing.width }} {{ drawing.height }}" aria-hidden="true">
      <polyline points="{% for x, y in drawing.line %}{{ x }},{{ y }} {% endfor %}"/>
      {% for x, y in drawing.stops %}
        <circle cx="{{ x }}" cy="{{ y }}" r="19"/>
        <text x="{{ x }}" y="{{ y }}">{{ forloop.counter }}</text>
      {% endfor %}
    </svg>
  {% endif %}
  <ol class="stops">
    {% for mural in murals %}
      <li>
        <a href="/m/{{ mural.id }}">
          {% if mural.cover_photo %}
            <img src="{{ mural.cover_photo.id|thumbnail_path }}" alt="" width="64" height="64" loading="lazy">
          {% endif %}
          <div>
            <p class="byline">{{ forloop.counter }}. {{ mural.title }}</p>
            <p class="details">{{ mural.public_address }}</p>
          </div>
        </a>
      </li>
    {% endfor %}
  </ol>
{% endblock %}
