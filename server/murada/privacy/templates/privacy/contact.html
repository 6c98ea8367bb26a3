{% extends "privacy/legal_page.html" %}
{% load i18n %}

{% block title %}{% translate "Contact" %}{% endblock %}

{% block article %}
  <h1>{% translate "Contact" %}</h1>
  <p>{% blocktranslate trimmed %}
    Write to us for help, to appeal a moderation decision, or if you are an artist and want a work
    removed.
  {% endblocktranslate %}</p>
{% endblock %}
