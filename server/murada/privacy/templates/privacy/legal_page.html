{% extends "common/page.html" %}
{% load i18n %}

{% block content %}
  <nav class="label">
    {% get_available_languages as languages %}
    {% get_language_info_list for languages as options %}
    {% for option in options %}
      <a href="?lang={{ option.code }}" lang="{{ option.code }}">{{ option.name_local }}</a>{% if not forloop.last %} ·{% endif %}
    {% endfor %}
  </nav>
  {% block article %}{% endblock %}
  <p>{% translate "This service is run by:" %} {{ operator }} · <a href="mailto:{{ contact_email }}">{{ contact_email }}</a></p>
{% endblock %}
