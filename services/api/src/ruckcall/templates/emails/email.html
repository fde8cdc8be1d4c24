{# Some mail clients drop style sheets, web fonts and SVG, so the light theme is inline and all text. #}
{% set display_font = "font-family:Barlow Condensed,Avenir Next Condensed,sans-serif-condensed,Arial Narrow,Arial,sans-serif;font-style:italic;font-weight:700;text-transform:uppercase" %}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ content.subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      body { background: #0D1110 !important; }
      .surface { border-color: #2A322F !important; background: #181E1C !important; color: #F2F5F3 !important; }
      .session { background: #262E2B !important; }
      .cancelled { background: #3A1A1A !important; color: #FF8A80 !important; }
      .caption { color: #A5AEA9 !important; }
      .button { background: #6CC25D !important; color: #07210B !important; }
    }
  </style>
</head>
<body style="margin:0;padding:16px;background:#F4F6F9">
  <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:520px;table-layout:fixed;font:16px/1.5 Work Sans,Helvetica,Arial,sans-serif;word-wrap:break-word">
    <tr>
      <td style="padding:20px;border-radius:14px 14px 0 0;background-color:#1B6329;background-image:repeating-linear-gradient(98deg,#FFFFFF0A 0 44px,#FFFFFF00 44px 88px),linear-gradient(135deg,#1F6E2C,#0F4318)">
        <p style="margin:0 0 12px;color:#D2EBCC;letter-spacing:1px;{{ display_font }}">Ruckcall</p>
        <h1 style="margin:0;color:#FFFFFF;font-size:24px;line-height:1.15;{{ display_font }}">{{ content.heading }}</h1>
      </td>
    </tr>
    <tr>
      <td class="surface" style="padding:20px;border:1px solid #E3E8EF;border-top:0;border-radius:0 0 14px 14px;background:#FFFFFF;color:#0E1311">
        <p style="margin:0 0 16px;white-space:pre-line">{{ content.introduction }}</p>
        {% for session in content.sessions %}
        {% set colors = "background:#FCE8E8;color:#C21F1F" if session.is_cancelled else "background:#F4F6F9" %}
        <p class="{{ 'cancelled' if session.is_cancelled else 'session' }}" style="margin:8px 0 0;padding:12px;border-radius:10px;{{ colors }}">
          <strong style="text-decoration:{{ 'line-through' if session.is_cancelled else 'none' }}">{{ session.date[0] | upper }}{{ session.date[1:] }}</strong><br>
          <span class="caption" style="color:#565C66;font-size:14px">{{ session.location }}</span>
        </p>
        {% endfor %}
        {% if content.unlisted_sessions_note %}
        <p class="caption" style="margin:8px 12px 0;color:#565C66;font-size:14px">{{ content.unlisted_sessions_note }}</p>
        {% endif %}
        {% if content.action %}
        <p style="margin:20px 0 0">
          <a class="button" href="{{ content.action.url }}" style="display:block;padding:12px;border-radius:24px;background:#1B6329;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">{{ content.action.label }}</a>
        </p>
        {% endif %}
        {% if content.footnote %}
        <p class="caption" style="margin:16px 0 0;color:#565C66;font-size:13px">{{ content.footnote }}</p>
        {% endif %}
      </td>
    </tr>
    <tr>
      <td class="caption" style="padding:16px 0;color:#565C66;font-size:13px;text-align:center">
        {{ translate("brand.tagline") }}
        {% if content.unsubscribe %}
        <a class="caption" href="{{ content.unsubscribe.url }}" style="display:block;padding:12px 0;color:#565C66">{{ content.unsubscribe.label }}</a>
        {% endif %}
      </td>
    </tr>
  </table>
</body>
</html>
