{%- macro draw_pin(city, avatars, x, y, width) -%}
  <g transform="translate({{ x }} {{ y }})">
    <rect {% if avatars | length > 1 %}class="overlap" {% endif %}width="{{ width }}" height="36" rx="18"/>
    {%- for initial, color in avatars.items() %}
    <circle cx="{{ 18 + 22 * loop.index0 }}" cy="18" r="14" fill="{{ color }}"/>
    <text x="{{ 18 + 22 * loop.index0 }}" y="22.5" fill="#FFFFFF" text-anchor="middle">{{ initial }}</text>
    {%- endfor %}
    <text class="city" x="{{ 18 + 22 * avatars | length }}" y="22.5">{{ city }}</text>
  </g>
{%- endmacro -%}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta property="og:site_name" content="Coincide">
  <meta property="og:title" content="{{ self.heading() }}">
  <meta property="og:description" content="{{ self.introduction() }}">
  <title>{{ self.heading() }} · Coincide</title>
  <link rel="icon" href="../static/mark.svg">
  <link rel="stylesheet" href="../static/landing_page.css">
</head>
<body>
  <div class="map" aria-hidden="true">
    <svg class="pins" width="1000" height="400">
      {{ draw_pin("Copenhagen", {"P": "#6938EF"}, x=510, y=88, width=134) }}
      {{ draw_pin("Paris", {"M": "#263F69", "A": "#C11574"}, x=404, y=150, width=108) }}
      {{ draw_pin("Rome", {"T": "#067647"}, x=517, y=228, width=90) }}
      {{ draw_pin("Porto", {"J": "#B93815"}, x=352, y=240, width=88) }}
    </svg>
  </div>
  <main>
    <div class="brand"><img src="../static/mark.svg" width="40" height="26" alt="">Coincide</div>
    <h1>{% block heading %}{% endblock %}</h1>
    <p>{% block introduction %}{% endblock %}</p>
    {% block content %}{% endblock %}
    {%- if app_store_url or play_store_url %}
    <nav class="stores" aria-label="Get the app">
      {% if app_store_url %}<a class="button" href="{{ app_store_url }}">App Store</a>{% endif %}
      {% if play_store_url %}<a class="button" href="{{ play_store_url }}">Google Play</a>{% endif %}
    </nav>
    {%- endif %}
  </main>
</body>
</html>
