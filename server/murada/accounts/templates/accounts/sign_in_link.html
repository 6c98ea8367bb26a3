{% extends "common/page.html" %}
{% load i18n %}

{% block title %}{% translate "Sign in to Murada" %}{% endblock %}

{% block head %}<meta name="robots" content="noindex">{% endblock %}

{% block content %}
  <h1>{% translate "Sign in to Murada" %}</h1>
  <p>{% translate "Open the app to finish signing in." %}</p>
  <p><a id="open-app" class="button" href="{{ app_link }}">{% translate "Open Murada" %}</a></p>
  <p class="note">{% translate "Is Murada on another device? Type the six-digit code from the email there." %}</p>
  <script>
    const link = document.getElementById("open-app");
    // expo-router drops the fragment of a custom-scheme URL, so the token moves to the query.
    link.href += location.hash.replace("#", "?");
    if (location.hash) location.replace(link.href);
  </script>
{% endblock %}
