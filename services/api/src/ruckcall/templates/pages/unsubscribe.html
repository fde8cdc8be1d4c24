{% extends "pages/base.html" %}
{% from "pages/graphics.html" import render_icon %}
{% block title %}{{ translate("unsubscribe_page.heading") }}{% endblock %}
{% block content %}
<div class="content message">
  <span class="illustration success">{{ render_icon("mail" if is_subscribed else "check") }}</span>
  <h1>{{ self.title() }}</h1>
  {% if is_subscribed %}
  <p>{{ translate("unsubscribe_page.question", division=division_name) }}</p>
  <form method="post">
    <button class="button">{{ translate("unsubscribe_page.action") }}</button>
  </form>
  {% else %}
  <p role="status">{{ translate("unsubscribe_page.confirmation", division=division_name) }}</p>
  {% endif %}
</div>
{% endblock %}
