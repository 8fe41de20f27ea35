{% extends "layout.html" %}

{% block heading %}You’re in.{% endblock %}

{% block introduction %}Your wait is over. Add a trip, invite your closest friends, and find out when you’ll be in the same city.{% endblock %}

{% block content %}
<a class="button" href="{{ url }}" style="display: block; padding: 15px 20px; border-radius: 27px; background: #263F69; color: #FFFFFF; font-size: 16px; font-weight: 700; line-height: 24px; text-align: center; text-decoration: none;">Accept your invite</a>
<p class="secondary-text" style="margin: 24px 0 8px; color: #475467; font-size: 14px; line-height: 20px; text-align: center;">Or enter this code in the app</p>
<div class="code" style="padding: 16px 0; border-radius: 16px; background: #E0F2FE; color: #263F69; font-size: 24px; font-weight: 700; letter-spacing: 2px; text-align: center;">{{ code }}</div>
{% endblock %}

{% block expiry %}It works once and expires on {{ expires_at.day }} {{ expires_at.strftime("%B") }}.{% endblock %}

{% block footer %}You’re getting this e&#8209;mail because this address joined the Coincide waitlist. If that wasn’t you, you can ignore it.{% endblock %}
