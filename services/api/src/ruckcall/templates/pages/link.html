{% extends "pages/base.html" %}
{% block heading %}{{ translate("link_page.heading") }}{% endblock %}
{% block content %}
<p>{{ translate("link_page.introduction") }}</p>
<a class="button" href="{{ app_url }}">{{ translate("link_page.action") }}</a>
<p class="caption">{{ translate("link_page.fallback") }}</p>
<code>{{ page_url }}</code>
{% endblock %}
