<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ texts.title }}</title>
    <style>
      body { margin: 0; padding: 32px 16px; background: #f6fafa; color: #0f2933; }
      body, input, button { font: 16px/1.5 system-ui, sans-serif; }
      header, nav { color: #083e4d; text-align: center; }
      header { font-size: 32px; font-weight: 800; }
      main { max-width: 400px; margin: 24px auto; padding: 24px; border-radius: 16px; background: #fff; }
      h1 { margin-top: 0; font-size: 22px; }
      label { display: block; margin: 24px 0 8px; font-weight: 700; }
      input, button { box-sizing: border-box; width: 100%; min-height: 52px; padding: 0 16px; border-radius: 14px; }
      input { border: 1px solid #566e7a; }
      button { margin-top: 16px; border: 0; background: #0b5369; color: #fff; font-weight: 700; }
      button.destructive { background: #c0392b; }
      a { display: inline-block; padding: 10px 8px; color: #0b5369; }
      [role='alert'] { color: #c0392b; }
    </style>
  </head>
  <body>
    <header>sallang</header>
    <main>
      <h1>{{ texts.title }}</h1>
      {% if step in ("deleted", "no_account") %}
      <p role="status">{{ texts[step] }}</p>
      {% else %}
      <p>{{ texts.removed }}</p>
      <p>{{ texts.kept }}</p>
      {% endif %}

      {% if step == "identifier" %}
      <form method="post" action="{{ url_for('.send_deletion_code', lang=locale) }}">
        <label for="identifier">{{ texts.identifier }}</label>
        <input id="identifier" name="identifier" value="{{ identifier }}" autocomplete="username" autocapitalize="none" required />
        {% if error_text %}<p role="alert">{{ error_text }}</p>{% endif %}
        <button>{{ texts.send }}</button>
      </form>
      {% elif step == "code" %}
      <form method="post" action="{{ url_for('.confirm_deletion', lang=locale) }}">
        <input type="hidden" name="identifier" value="{{ identifier }}" />
        <label for="code">{{ texts.code }}</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
        {% if error_text %}<p role="alert">{{ error_text }}</p>{% endif %}
        <button class="destructive">{{ texts.delete }}</button>
      </form>
      <a href="{{ url_for('.show_identifier_form', lang=locale) }}">{{ texts.restart }}</a>
      {% endif %}
    </main>
    <nav>
      {% for language, name in language_names.items() %}
      <a lang="{{ language }}" href="{{ url_for('.show_identifier_form', lang=language) }}">{{ name }}</a>
      {% endfor %}
    </nav>
  </body>
</html>
