{% extends "common/page.html" %}
{% load i18n %}

{% block content %}
  <nav class="label">
    {% get_available_languages as languages %}
    {% for code, name in languages %}
      <a href="?lang={{ code }}" lang="{{ code }}">{{ name }}</a>{% if not forloop.last %} ·{% endif %}
    {% endfor %}
  </nav>
  {% block article %}{% endblock %}
  <p>{% translate "This service is run by:" %} {{ operator }} · <a href="mailto:{{ contact_email }}">{{ contact_email }}</a></p>
{% endblock %}
