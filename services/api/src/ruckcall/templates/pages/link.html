{% extends "pages/base.html" %}
{% block title %}{{ translate("link_page.heading") }}{% endblock %}
{% block content %}
<div class="hero">
  <h1 class="headline">{{ self.title() }}</h1>
  <p>{{ translate("link_page.introduction") }}</p>
</div>
<div class="content">
  <a class="button" href="{{ app_url }}">{{ translate("link_page.action") }}</a>
  <p class="caption">{{ translate("link_page.fallback") }}</p>
  <code>{{ page_url }}</code>
</div>
{% endblock %}
