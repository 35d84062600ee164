<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Choose a card</title>
    <style>
      :root {
        color-scheme: light dark;
        font: 17px/1.4 system-ui;
      }
      main {
        max-width: 24rem;
        margin: 2rem auto;
        padding: 0 1rem;
      }
      label,
      button {
        display: block;
        box-sizing: border-box;
        width: 100%;
        margin: 0.5rem 0;
        padding: 0.9rem;
        border: 1px solid gray;
        border-radius: 0.5rem;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Choose a card</h1>
      <p>This page belongs to the fake payment gateway. No real money moves.</p>
      <form method="post">
        {% for card in cards %}
        <label>
          <input type="radio" name="card" value="{{ card }}" {{ "checked" if card == current_card }} />
          Card ending {{ card }}
        </label>
        {% endfor %}
        <button>Save card</button>
      </form>
      {% if is_saved %}
      <p role="status">Saved. You can go back to Sorella.</p>
      {% endif %}
    </main>
  </body>
</html>
