{% extends "common/page.html" %}
{% load i18n l10n photo_paths %}

{% block title %}{{ title }}{% endblock %}

{% block head %}
  <meta name="description" content="{{ summary }}">
  <link rel="canonical" href="{{ page_url }}">
  <meta property="og:site_name" content="Murada">
  <meta property="og:type" content="website">
  <meta property="og:url" content="{{ page_url }}">
  <meta property="og:title" content="{{ title }}">
  <meta property="og:description" content="{{ summary }}">
  {% if cover_photo %}
    <meta property="og:image" content="{{ public_url }}{{ cover_photo.id|photo_path }}">
    <meta property="og:image:width" content="{{ cover_photo.width|unlocalize }}">
    <meta property="og:image:height" content="{{ cover_photo.height|unlocalize }}">
    <meta property="og:image:alt" content="{{ title }}">
    <meta name="twitter:card" content="summary_large_image">
  {% endif %}
  <style>{% include "sharing/item.css" %}</style>
{% endblock %}

{% block content %}
  {% if cover_photo %}
    <img class="cover {% block cover_class %}{% endblock %}" src="{{ cover_photo.id|photo_path }}" alt="{{ title }}"
      width="{{ cover_photo.width|unlocalize }}" height="{{ cover_photo.height|unlocalize }}">
  {% endif %}
  {% block introduction %}{% endblock %}
  <p><a class="button {% block button_class %}{% endblock %}" href="{{ app_link }}">{% translate "Open in Murada" %}</a></p>
  {% block details %}{% endblock %}
{% endblock %}
