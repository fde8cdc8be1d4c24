{% extends "pages/base.html" %}
{% from "pages/graphics.html" import render_icon %}
{% set icon_by_section = {"cancelled_page": "calendar", "closed_page": "clock", "rate_limited_page": "clock"} %}
{% block title %}{{ translate(section ~ ".heading") }}{% endblock %}
{% block content %}
<div class="content message">
  <span class="illustration">{{ render_icon(icon_by_section.get(section, "alert")) }}</span>
  <h1>{{ self.title() }}</h1>
  <p>{{ translate(section ~ ".body") }}</p>
</div>
{% endblock %}
