{% extends "layout.html" %}

{% block heading %}Your sign-in code{% endblock %}

{% block introduction %}Enter this code in the Coincide app to continue.{% endblock %}

{% block content %}
<div class="code" style="padding: 20px 0 20px 8px; border-radius: 16px; background: #E0F2FE; color: #263F69; font-size: 36px; font-weight: 700; letter-spacing: 8px; text-align: center;">{{ code }}</div>
{% endblock %}

{% block expiry %}It works once and expires in {{ lifetime_minutes }} minutes.{% endblock %}

{% block footer %}Didn’t ask for a code? You can ignore this e&#8209;mail. Nobody can sign in without it, so keep it to yourself.{% endblock %}
