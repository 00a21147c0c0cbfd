<!doctype html>
<html lang="en-NG">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Pastwise</title>
    <style>{% include "styles.css" %}</style>
  </head>
  <body>
    <header>
      <div class="column">
        <p><strong>Pastwise</strong> · {{ settings.university_name }}</p>
        <h1>{{ self.title() }}</h1>
        <p>{% block subtitle %}{% endblock %}</p>
      </div>
    </header>
    <main class="column">{% block content %}{% endblock %}</main>
    <footer class="column">
      <nav>
        <a href="/terms">Terms</a>
        <a href="/privacy">Privacy</a>
        <a href="/delete-account">Delete account</a>
        <a href="mailto:{{ settings.support_email }}">Support</a>
      </nav>
      <p>{{ settings.operator_name }}<br />{{ settings.operator_address }}</p>
    </footer>
  </body>
</html>
