{% extends "privacy/legal_page.html" %}
{% load i18n %}

{% block title %}{% translate "Delete your account" %}{% endblock %}

{% block article %}
  <h1>{% translate "Delete your account" %}</h1>
  <p>{% blocktranslate trimmed %}
    In the app, open Profile, then Settings, then Delete account. Choose whether to delete your
    murals or keep the public ones on the map without your name.
  {% endblocktranslate %}</p>

  <h2>{% translate "What is deleted" %}</h2>
  <p>{% blocktranslate trimmed %}
    Your profile, email address, routes, comments, likes, saves, follows, artist credits and
    sessions. They disappear at once, and their files are erased within minutes. This cannot be
    undone.
  {% endblocktranslate %}</p>

  <h2>{% translate "Without the app" %}</h2>
  <p>{% blocktranslate trimmed %}
    Write to us from the email address of your account, and say what should happen to your murals.
    We answer within 30 days.
  {% endblocktranslate %}</p>
{% endblock %}
