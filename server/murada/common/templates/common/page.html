{% load i18n %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark light">
  <link rel="icon" href="data:,">
  <title>{% block title %}{% endblock %} · Murada</title>
  {# Inline, so that a page needs one request and no static file server. #}
  <style>{% include "common/page.css" %}</style>
  {% block head %}{% endblock %}
</head>
<body>
  <header>
    <svg viewBox="0 0 100 100" aria-hidden="true">
      <path d="M32 9h12v11H32zM29 23h18c7 2 12 7 13 13H16c1-6 6-11 13-13z"/>
      <path fill-rule="evenodd" d="M16 39h44v55H16zM22 50v30h8V65l8 11 8-11v21a4 4 0 0 0 8 0V50h-8l-8 12-8-12z"/>
      <path d="M49 12h9v5h-9zM61 8h11v5H61zM61 16h11v5H61zM75 4h13v5H75zM75 12h13v5H75zM75 20h13v5H75z"/>
    </svg>
    Murada
  </header>
  <main>{% block content %}{% endblock %}</main>
  <footer>
    <a href="/terms">{% translate "Terms" %}</a>
    <a href="/privacy">{% translate "Privacy" %}</a>
    <a href="/delete-account">{% translate "Delete account" %}</a>
  </footer>
</body>
</html>
