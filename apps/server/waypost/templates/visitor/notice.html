<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="color-scheme" content="light dark" />
    <title>{{ notice.title }}</title>
    <link rel="icon" href="{{ url_for('static', filename='favicon.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='notice.css') }}" />
  </head>
  <body>
    <main class="card">
      <div class="icon icon-{{ kind }}" aria-hidden="true">
        {% include "visitor/icons/" ~ kind ~ ".svg" %}
      </div>
      <h1>{{ notice.title }}</h1>
      <p>{{ notice.text }}</p>
      {% if kind in ("password", "warning") %}
      <form method="post">
        <input type="hidden" name="referrer_host" value="{{ referrer_host or '' }}" />
        {% if kind == "password" %}
        <label for="password">Password</label>
        <input id="password" name="password" type="password" autocomplete="off" required autofocus
          {% if error %}aria-invalid="true" aria-describedby="error"{% endif %} />
        {% if error %}<p id="error" class="error" role="alert">{{ error }}</p>{% endif %}
        {% else %}
        <input type="hidden" name="accept_warning" value="1" />
        {% endif %}
        <button>Continue</button>
      </form>
      {% endif %}
    </main>
    <footer>
      <img src="{{ url_for('static', filename='favicon.svg') }}" alt="" width="20" height="20" />
      Waypost
    </footer>
  </body>
</html>
