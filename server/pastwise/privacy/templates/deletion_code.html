{% extends "base.html" %}
{% block title %}Enter your code{% endblock %}
{% block subtitle %}Step 2 of 2. Look for it in the inbox of {{ email }}.{% endblock %}
{% block content %}
  {% include "billing_warning.html" %}
  <form method="post" action="/delete-account/confirm">
    <input name="email" type="hidden" value="{{ email }}" />
    <label for="code">Six-digit code</label>
    <input
      id="code" name="code" inputmode="numeric" maxlength="20"
      autocomplete="one-time-code" required aria-describedby="message"
      {% if error_text %}aria-invalid="true" autofocus{% endif %}
    />
    <p id="message">{{ error_text or "Deleting your account can't be undone." }}</p>
    <button class="destructive">Delete my account</button>
    <nav><a href="/delete-account">Ask for a new code</a></nav>
  </form>
{% endblock %}
