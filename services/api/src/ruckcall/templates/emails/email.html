{% set display_font = "font-family:'Barlow Condensed','Arial Narrow',Arial,sans-serif;font-style:italic;font-weight:700;text-transform:uppercase" %}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ content.subject }}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F4F6F9;color:#0E1311;font:16px/1.5 'Work Sans',Helvetica,Arial,sans-serif">
  <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:520px">
    <tr>
      <td style="padding:20px 24px;border-radius:14px 14px 0 0;background:#1B6329;color:#FFFFFF;font-size:28px;{{ display_font }}">Ruckcall</td>
    </tr>
    <tr>
      <td style="padding:24px;border-radius:0 0 14px 14px;background:#FFFFFF">
        <h1 style="margin:0 0 12px;font-size:24px;line-height:1.2;{{ display_font }}">{{ content.heading }}</h1>
        <p style="margin:0 0 16px">{{ content.introduction }}</p>
        {% for detail in content.details %}
        <p style="margin:0 0 4px;padding:12px;border-radius:8px;background:#F4F6F9">{{ detail }}</p>
        {% endfor %}
        {% if content.action %}
        <p style="margin:20px 0 0">
          <a href="{{ content.action.url }}" style="display:block;padding:12px 24px;border-radius:24px;background:#1B6329;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">{{ content.action.label }}</a>
        </p>
        {% endif %}
        {% if content.footnote %}
        <p style="margin:16px 0 0;color:#565C66;font-size:13px">{{ content.footnote }}</p>
        {% endif %}
      </td>
    </tr>
    <tr>
      <td style="padding:16px;color:#565C66;font-size:13px;text-align:center">
        {{ translate("brand.tagline") }}
        {% if content.unsubscribe %}
        <br><a href="{{ content.unsubscribe.url }}" style="color:#565C66">{{ content.unsubscribe.label }}</a>
        {% endif %}
      </td>
    </tr>
  </table>
</body>
</html>
