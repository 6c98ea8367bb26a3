{% extends "privacy/legal_page.html" %}
{% load i18n %}

{% block title %}{% translate "Terms of use" %}{% endblock %}

{% block article %}
  <h1>{% translate "Terms of use" %}</h1>
  <p>{% blocktranslate trimmed %}
    Murada is a community map of street art. By signing in you accept these terms. You must be at
    least 16 years old.
  {% endblocktranslate %}</p>

  <h2>{% translate "Your content" %}</h2>
  <p>{% blocktranslate trimmed %}
    Your photos and texts stay yours. You let us store them, resize them and show them to the
    audience that you choose, until you delete them.
  {% endblocktranslate %}</p>
  <p>{% blocktranslate trimmed %}
    Post only photos that you took or have permission to share. The artworks belong to their
    artists: credit them when you can. An artist can remove a credit or ask us to remove a work.
  {% endblocktranslate %}</p>

  <h2>{% translate "What is not allowed" %}</h2>
  <ul>
    <li>{% blocktranslate trimmed %}
      Harassment, threats, hate and sexually explicit or illegal content. We do not tolerate
      objectionable content or abusive users.
    {% endblocktranslate %}</li>
    <li>{% blocktranslate trimmed %}
      Revealing who an anonymous artist is, or another person’s private information.
    {% endblocktranslate %}</li>
    <li>{% translate "Spam, impersonation and false locations." %}</li>
  </ul>

  <h2>{% translate "Moderation" %}</h2>
  <p>{% blocktranslate trimmed %}
    You can report any mural, route, comment or user, and block anyone. Three reports hide an item
    until a moderator reviews it. We may remove content and suspend accounts that break these terms.
    Write to us to appeal a decision.
  {% endblocktranslate %}</p>

  <h2>{% translate "On the street" %}</h2>
  <p>{% blocktranslate trimmed %}
    Routes and addresses are a guide and can be wrong. Mind the traffic, respect the neighbours and
    stay out of private property. The service is provided as it is, as far as the law allows.
  {% endblocktranslate %}</p>
{% endblock %}
