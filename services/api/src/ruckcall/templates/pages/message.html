{% extends "pages/base.html" %}
{% block heading %}{{ translate(section ~ ".heading") }}{% endblock %}
{% block content %}
<p>{{ translate(section ~ ".body") }}</p>
{% endblock %}
