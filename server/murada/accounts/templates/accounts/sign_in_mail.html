{% load i18n %}{% get_current_language as language %}<!doctype html>
{# Mail clients support only tables and inline styles. #}
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <title>{% translate "Sign in to Murada" %}</title>
</head>
<body style="margin:0;background:#0e0e0f">
  <table role="presentation" width="100%" bgcolor="#0e0e0f"><tr><td align="center" style="padding:32px 16px">
    <table role="presentation" width="100%" style="max-width:440px;border-top:8px solid #ff5b1f;color:#b4b1a8;font:16px/24px Helvetica,Arial,sans-serif;text-align:left">
      <tr><td style="padding:24px 0 16px;color:#f2f0ea;font:800 34px/36px Archivo,'Arial Black',Arial,sans-serif;text-transform:uppercase">
        {% translate "Sign in to Murada" %}
      </td></tr>
      <tr><td style="padding-bottom:16px">{% translate "Open this link on your phone to sign in:" %}</td></tr>
      <tr><td bgcolor="#ff5b1f" align="center">
        <a href="{{ url }}" style="display:block;padding:14px;color:#0e0e0f;font-weight:800;text-decoration:none;text-transform:uppercase">{% translate "Open Murada" %}</a>
      </td></tr>
      <tr><td style="padding:32px 0 16px">{% translate "Or type this code in the app:" %}</td></tr>
      <tr><td align="center" style="padding:16px;border:2px solid #3a3a3e;color:#f2f0ea;font:700 32px/36px 'Space Mono',Menlo,Consolas,monospace;letter-spacing:8px">{{ code }}</td></tr>
      <tr><td style="padding-top:32px;color:#928f87;font-size:13px;line-height:20px">
        {% blocktranslate %}Use the link or the code once, within {{ lifetime_minutes }} minutes.{% endblocktranslate %}
        {% translate "If you did not ask to sign in, you can ignore this email." %}
      </td></tr>
    </table>
  </td></tr></table>
</body>
</html>
