{% extends "common/page.html" %}
{% load i18n %}

{% block title %}{% translate "Not available" %}{% endblock %}

{% block head %}<meta name="robots" content="noindex">{% endblock %}

{% block content %}
  <h1>{% translate "Not available" %}</h1>
  <p>{% translate "This page is private or has been removed. If it was shared with you, open it in the app." %}</p>
  <p><a class="button" href="{{ app_link }}">{% translate "Open in Murada" %}</a></p>
{% endblock %}
