{% extends "pages/base.html" %}
{% block heading %}{{ translate("answer_page.heading", division=division_name) }}{% endblock %}
{% block content %}
<p><strong>{{ date }}</strong><br>{{ location }}</p>
{% for child in children %}
{% set answer = answer_by_player_id.get(child.id) %}
<form class="child" method="post" aria-label="{{ child.name }}">
  <input type="hidden" name="playerId" value="{{ child.id }}">
  <div>
    <h2>{{ child.name }}</h2>
    <p class="caption" role="status">{{ translate("answer_page.saved_" ~ answer if answer else "answer_page.unanswered") }}</p>
  </div>
  <div class="buttons">
    {% for option in ["yes", "no"] %}
    <button class="button" name="answer" value="{{ option }}" aria-pressed="{{ (answer == option) | lower }}">{{ translate("answer_page." ~ option) }}</button>
    {% endfor %}
  </div>
</form>
{% else %}
<p>{{ translate("answer_page.no_children") }}</p>
{% endfor %}
<p class="caption">{{ translate("answer_page.footnote") }}</p>
{% endblock %}
