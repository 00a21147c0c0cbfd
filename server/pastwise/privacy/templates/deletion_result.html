{% extends "base.html" %}
{% block title %}{{ "Your account is deleted" if is_deleted else "No account found" }}{% endblock %}
{% block subtitle %}{{ email }}{% endblock %}
{% block content %}
  <section>
    {% if is_deleted %}
      <h2>You're signed out everywhere</h2>
      <p>To remove your notes and downloads too, uninstall Pastwise from your phone.</p>
    {% else %}
      <h2>There was nothing to delete</h2>
      <p>
        No Pastwise account uses this email address. If you signed in with another one,
        <a href="/delete-account">start again with that address</a>.
      </p>
    {% endif %}
  </section>
  {% include "billing_warning.html" %}
{% endblock %}
