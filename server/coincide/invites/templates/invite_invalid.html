{% extends "layout.html" %}

{% block heading %}This invite is no longer valid{% endblock %}

{% block introduction %}An invite works once and lasts {{ lifetime_days }} days. Ask your friend for a new link, or join the waitlist in the app.{% endblock %}

{% block content %}
<a class="button" href="coincide://i/{{ code }}">Open in Coincide</a>
<p class="note">Already joined? Open the app and sign in.</p>
{% endblock %}
