{% extends "base.html" %}
{% block title %}{{ document.title }}{% endblock %}
{% block subtitle %}Updated {{ version_date.day }} {{ version_date.strftime("%b %Y") }}{% endblock %}
{% block content %}
  {% for section in document.sections %}
    <section>
      <h2>{{ section.heading }}</h2>
      {% for paragraph in section.paragraphs %}<p>{{ paragraph }}</p>{% endfor %}
    </section>
  {% endfor %}
{% endblock %}
