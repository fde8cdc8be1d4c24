{% extends "pages/base.html" %}
{% block heading %}{{ translate("unsubscribe_page.heading") }}{% endblock %}
{% block content %}
{% if is_subscribed %}
<p>{{ translate("unsubscribe_page.question", division=division_name) }}</p>
<form method="post">
  <button class="button">{{ translate("unsubscribe_page.action") }}</button>
</form>
{% else %}
<p role="status">{{ translate("unsubscribe_page.confirmation", division=division_name) }}</p>
{% endif %}
{% endblock %}
