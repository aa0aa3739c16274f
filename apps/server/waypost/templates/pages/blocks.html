{# One `render_<type>` macro per block type. #}

{% macro render_icon(name) %}{% include "pages/icons/" ~ name ~ ".svg" %}{% endmacro %}

{% macro render_link_attributes(block, url, link_index=0) -%}
{% set tap_url = options.block_path ~ "/" ~ block.id ~ ("/" ~ link_index if link_index else "") -%}
href="{{ url if is_preview else tap_url }}" rel="nofollow ugc"
{%- endmacro %}

{% macro render_heading(block, data) -%}
<h2 dir="auto">{{ data.text }}</h2>
{%- endmacro %}

{% macro render_text(block, data) -%}
<p class="text" dir="auto">{{ data.text }}</p>
{%- endmacro %}

{% macro render_link_button(block, data) -%}
<a class="button" dir="auto" {{ render_link_attributes(block, data.url) }}>{{ data.label }}</a>
{%- endmacro %}

{# A draft can outlive the uploads that it names. #}
{% macro render_image(block, data) -%}
{% set image = images.get(data.path, {}) -%}
{% set default_alt = "Open " ~ get_display_host(data.url) if data.url else "" -%}
<figure class="panel">
  {%- if data.url %}<a {{ render_link_attributes(block, data.url) }}>{% endif -%}
  <img src="{{ media_url_prefix }}/{{ data.path }}" alt="{{ data.alt or default_alt }}"
    width="{{ image.width }}" height="{{ image.height }}" loading="lazy" />
  {%- if data.url %}</a>{% endif -%}
</figure>
{%- endmacro %}

{% macro render_social_icons(block, data) -%}
<ul class="social">
  {%- for profile in data.profiles %}
  <li><a {{ render_link_attributes(block, profile.url, loop.index0) }}
    aria-label="{{ get_brand_name(profile.network) }}">{{ render_icon(profile.network) }}</a></li>
  {%- endfor %}
</ul>
{%- endmacro %}

{% macro render_divider(block, data) -%}
<hr />
{%- endmacro %}

{# The frame starts as a transparent link to the player, so the provider gets no request before a tap. #}
{% macro render_player_link(url, label) -%}
<style>{{ player_stylesheet }}</style><a href="{{ url }}" aria-label="Play {{ label }}"></a>
{%- endmacro %}

{# The transparent poster replaces the browser's grey placeholder with the panel's gradient. #}
{% macro render_video_file(url, title) -%}
<figure class="panel player">
  <figcaption><strong dir="auto">{{ title }}</strong></figcaption>
  <video src="{{ url }}" poster="{{ url_for('static', filename='transparent.svg') }}"
    aria-label="{{ title }}" preload="none" controls playsinline></video>
</figure>
{%- endmacro %}

{% macro render_hosted_player(embed, title) -%}
{% set provider_name = get_brand_name(embed.provider) -%}
{% set is_audio = embed.provider in ("spotify", "soundcloud") -%}
{% set label = title or ("Listen" if is_audio else "Watch") -%}
<figure class="panel player{{ ' player-audio' if is_audio }}">
  <figcaption>
    <strong dir="auto">{{ label }}</strong>
    <span>{{ render_icon(embed.provider) }}{{ provider_name }}</span>
  </figcaption>
  {%- if is_audio %}{% include "pages/waveform.svg" %}{% endif %}
  <span class="play">{{ render_icon("play") }}</span>
  <iframe title="{{ label }} on {{ provider_name }}"
    srcdoc="{{ render_player_link(embed.player_url, title or provider_name) | forceescape }}"
    allow="autoplay *; encrypted-media *; fullscreen *; picture-in-picture *"
    referrerpolicy="strict-origin-when-cross-origin"></iframe>
</figure>
{%- endmacro %}

{% macro render_video_embed(block, data) -%}
{% set embed = parse_embed(data.url) -%}
{% if embed.provider == "file" -%}
{{ render_video_file(embed.player_url, data.title or "Video") }}
{%- else -%}
{{ render_hosted_player(embed, data.title) }}
{%- endif %}
{%- endmacro %}

{% macro render_contact(block, data) -%}
<section class="panel contact">
  <h2 dir="auto">{{ data.name }}</h2>
  {%- if data.job_title or data.organization %}
  <p dir="auto">{{ [data.job_title, data.organization] | select | join(" · ") }}</p>
  {%- endif %}
  <address>
    {%- if data.phone %}
    <a href="{{ build_phone_url(data.phone) }}">{{ render_icon("phone") }}{{ data.phone }}</a>
    {%- endif %}
    {%- if data.email %}
    <a href="{{ build_mailto_url(data.email) }}">{{ render_icon("email") }}{{ data.email }}</a>
    {%- endif %}
    {%- if data.website %}
    <a href="{{ data.website }}" rel="nofollow ugc">{{ render_icon("website") }}{{ get_display_host(data.website) }}</a>
    {%- endif %}
    {%- if data.address %}
    <span>{{ render_icon("address") }}{{ data.address }}</span>
    {%- endif %}
  </address>
  <a class="button" href="{{ options.block_path }}/{{ block.id }}/contact.vcf">Save contact</a>
</section>
{%- endmacro %}
