{% extends "base.html" %}
{% block title %}Delete your account{% endblock %}
{% block subtitle %}Step 1 of 2. You don't need the app for this.{% endblock %}
{% block content %}
  <section>
    <h2>What goes</h2>
    <ul>
      <li>Your name, email address and profile</li>
      <li>Your requests, replies and reports</li>
      <li>Uploads that aren't approved</li>
      <li>Our record of your purchases. You can restore them on a new account.</li>
    </ul>
    <h2>What stays</h2>
    <ul>
      <li>Approved uploads and solutions, credited to “{{ deleted_author_name }}”</li>
      <li>Notes and downloads on your phone, until you uninstall the app</li>
      <li>A few records without your name, listed in the <a href="/privacy">privacy notice</a></li>
    </ul>
  </section>
  {% include "billing_warning.html" %}
  <form method="post" action="/delete-account">
    <label for="email">Your account's email address</label>
    <input
      id="email" name="email" type="email" value="{{ email }}" maxlength="254"
      autocomplete="email" required aria-describedby="message"
      {% if error_text %}aria-invalid="true" autofocus{% endif %}
    />
    <p id="message">{{ error_text or "We'll send a code to check that it's you." }}</p>
    <button>Email me a code</button>
  </form>
{% endblock %}
