{% extends "pages/base.html" %}
{% from "pages/graphics.html" import render_icon %}
{% block title %}{{ translate("answer_page.heading", division=division_name) }}{% endblock %}
{% block content %}
<div class="hero">
  <h1 class="overline">{{ self.title() }}</h1>
  <p class="headline">{{ date }}</p>
  <p>{{ location }}</p>
</div>
<div class="content">
  {% for child in children %}
  {% set answer = answer_by_player_id.get(child.id) %}
  <form class="child" method="post" aria-label="{{ child.name }}">
    <input type="hidden" name="playerId" value="{{ child.id }}">
    <div class="row">
      <span class="avatar" aria-hidden="true">{{ child.name.split()[:2] | map("first") | join }}</span>
      <div>
        <h2>{{ child.name }}</h2>
        <p class="caption" role="status">{{ translate("answer_page.saved_" ~ answer if answer else "answer_page.unanswered") }}</p>
      </div>
    </div>
    <div class="buttons">
      {% for option, icon in [("yes", "check"), ("no", "cross")] %}
      <button class="button" name="answer" value="{{ option }}" aria-pressed="{{ (answer == option) | lower }}">{{ render_icon(icon) }}{{ translate("answer_page." ~ option) }}</button>
      {% endfor %}
    </div>
  </form>
  {% else %}
  <p>{{ translate("answer_page.no_children") }}</p>
  {% endfor %}
  {% if children %}
  <p class="caption">{{ translate("answer_page.footnote") }}</p>
  {% endif %}
</div>
{% endblock %}
