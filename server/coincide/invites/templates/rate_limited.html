{% extends "layout.html" %}

{% block heading %}Please try again later{% endblock %}

{% block introduction %}Too many invite links were opened from your network. Your link hasn’t been used up, so open it again in an hour.{% endblock %}
