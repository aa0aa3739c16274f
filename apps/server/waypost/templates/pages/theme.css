{#- `optional` never swaps a font in late, so the text cannot shift. The page preloads each file. #}
{%- for face in font_faces %}
@font-face {
  font-family: {{ face.family }};
  font-weight: {{ face.weight }};
  font-display: optional;
  src: url("{{ url_for('static', filename=face.filename) }}") format("woff2");
  {%- if face.unicode_range %}
  unicode-range: {{ face.unicode_range }};
  {%- endif %}
}
{%- endfor %}

:root {
  --bg: {{ theme.bg }};
  {%- if theme.bg2 %}
  --gradient: linear-gradient({{ theme.gradient_angle }}deg, {{ theme.bg }}, {{ theme.bg2 }});
  {%- endif %}
  --text: {{ theme.text }};
  --muted-text: {{ palette.muted_text }};
  --surface: {{ theme.text }}{{ "%02x" % (surface_opacity * 255) | round | int }};
  --hairline: {{ theme.text }}24;
  --button: {{ theme.button }};
  --button-tint: {{ theme.button }}29;
  --button-label: {{ palette.button_label }};
  --poster-shade: {{ palette.poster_shade }};
  --poster-midtone: {{ palette.poster_midtone }};
  --poster-highlight: {{ palette.poster_highlight }};
  --title-font: Title, {{ font_set.title_fallback }};
  --title-scale: {{ font_set.title_scale }};
  --body-font: Body, {{ font_set.body_fallback }};
}

{% include "pages/layout.css" %}
{% include "pages/blocks.css" %}
{% include "pages/embeds.css" %}
