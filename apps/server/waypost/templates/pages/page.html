{% import "pages/blocks.html" as renderers with context -%}
{% set document_title = content.seo_title or content.title -%}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ document_title }}</title>
    {%- for filename in font_filenames %}
    <link rel="preload" as="font" type="font/woff2" href="{{ url_for('static', filename=filename) }}" crossorigin />
    {%- endfor %}
    {%- if not options.is_indexable %}
    <meta name="robots" content="noindex" />
    {%- endif %}
    {%- if options.canonical_url %}
    <link rel="canonical" href="{{ options.canonical_url }}" />
    <meta property="og:url" content="{{ options.canonical_url }}" />
    {%- endif %}
    <meta property="og:type" content="website" />
    <meta property="og:title" content="{{ document_title }}" />
    <meta name="twitter:title" content="{{ document_title }}" />
    <meta name="twitter:card" content="{{ 'summary_large_image' if content.seo_image_path else 'summary' }}" />
    {%- if description %}
    <meta name="description" content="{{ description }}" />
    <meta property="og:description" content="{{ description }}" />
    <meta name="twitter:description" content="{{ description }}" />
    {%- endif %}
    {%- if share_image_url %}
    <meta property="og:image" content="{{ share_image_url }}" />
    <meta name="twitter:image" content="{{ share_image_url }}" />
    {%- endif %}
    <meta name="theme-color" content="{{ content.theme.bg }}" />
    {%- set avatar_url = content.avatar_path and media_url_prefix ~ "/" ~ content.avatar_path %}
    <link rel="icon" href="{{ avatar_url or url_for('static', filename='favicon.svg') }}" />
    <style>{{ stylesheet }}</style>
  </head>
  <body class="style-{{ content.theme.button_style }} shape-{{ content.theme.button_shape }}">
    <main>
      <header>
        {%- if avatar_url %}
        <img class="avatar" src="{{ avatar_url }}" alt="" width="104" height="104" />
        {%- else %}
        <div class="avatar monogram" aria-hidden="true">{{ get_initials(content.title) }}</div>
        {%- endif %}
        <h1 dir="auto">{{ content.title }}</h1>
      </header>
      {%- for block in blocks %}
      {{ renderers["render_" ~ block.type](block, block.data) }}
      {%- endfor %}
    </main>
  </body>
</html>
