{% from "pages/graphics.html" import render_logo %}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Ruckcall</title>
  <style>
    @font-face { font-family: 'Barlow Condensed'; font-style: italic; font-weight: 700; src: url({{ "barlow-condensed-700-italic.woff2" | font_url }}); }
    @font-face { font-family: 'Work Sans'; font-weight: 400; src: url({{ "work-sans-400.woff2" | font_url }}); }
    @font-face { font-family: 'Work Sans'; font-weight: 600; src: url({{ "work-sans-600.woff2" | font_url }}); }
    {% include "pages/styles.css" %}
  </style>
</head>
<body>
  <header>{{ render_logo() }} Ruckcall</header>
  <main>
    {% block content %}{% endblock %}
  </main>
  <footer class="caption">{{ translate("brand.tagline") }}</footer>
</body>
</html>
