{% extends "layout.html" %}

{% block heading %}{% if invite.inviter_name %}{{ invite.inviter_name }} invited&nbsp;you{% else %}You’re invited{% endif %}{% endblock %}

{% block introduction %}See where your closest friends are headed, and find out when you’ll be there too.{% endblock %}

{% block content %}
<section class="code-card">
  <h2>Your invite code</h2>
  <p class="code">{{ invite.code }}</p>
  <p class="note">Works once · Expires {{ invite.expires_at.day }} {{ invite.expires_at.strftime("%B") }}</p>
</section>
<a class="button" href="coincide://i/{{ invite.code }}">Open in Coincide</a>
<p class="note">New here? Install the app, then open this link again or enter the code.</p>
{% endblock %}
