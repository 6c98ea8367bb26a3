{% extends "privacy/legal_page.html" %}
{% load i18n %}

{% block title %}{% translate "Privacy policy" %}{% endblock %}

{% block article %}
  <h1>{% translate "Privacy policy" %}</h1>
  <p>{% blocktranslate trimmed %}
    We keep only what Murada needs to work. We show no advertising, do not track you and do not sell
    your data.
  {% endblocktranslate %}</p>

  <h2>{% translate "What we store" %}</h2>
  <ul>
    <li>{% blocktranslate trimmed %}
      Your email address, your Apple or Google account id if you use one, and your devices’
      notification tokens.
    {% endblocktranslate %}</li>
    <li>{% translate "Your profile, settings and home city." %}</li>
    <li>{% blocktranslate trimmed %}
      Your murals, photos, routes, comments, likes, saves, follows, blocks, reports and the murals
      that you mark as seen.
    {% endblocktranslate %}</li>
  </ul>
  <p>{% blocktranslate trimmed %}
    We use this data to provide the service that you ask for, and keep it until you delete it or
    your account. Your IP address is kept for about an hour to limit abuse.
  {% endblocktranslate %}</p>

  <h2>{% translate "Location" %}</h2>
  <p>{% blocktranslate trimmed %}
    Your position is used to find art nearby and is not stored. We store the position of each mural
    that you post, and remove all metadata from your photos. With “Show my location on posts” off,
    others see only the street and a position rounded to about 100 metres.
  {% endblocktranslate %}</p>

  <h2>{% translate "Who sees it" %}</h2>
  <p>{% blocktranslate trimmed %}
    Your name, handle, avatar and bio are public. You choose who sees each mural and route. Your
    email address, home city, saves and seen log are never shown to other users.
  {% endblocktranslate %}</p>
  <p>{% blocktranslate trimmed %}
    Our hosting and email providers process data on our behalf. If the app crashes, it sends a
    technical report to Google’s Firebase Crashlytics, without your name, email address or position.
  {% endblocktranslate %}</p>

  <h2>{% translate "Your rights" %}</h2>
  <p>{% blocktranslate trimmed %}
    In the app you can correct your profile, download your data and delete your account. Write to us
    to object to or restrict any use of your data. You can also complain to your data protection
    authority.
  {% endblocktranslate %}</p>
{% endblock %}
