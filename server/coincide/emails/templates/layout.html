{#- Mail clients need tables and inline styles. The style element holds only the dark theme. -#}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no, date=no">
  <title>{{ subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .background { background: #0C111D !important; }
      .surface { background: #182230 !important; }
      .text { color: #F9FAFB !important; }
      .secondary-text { color: #AEB7C5 !important; }
      .code { background: #0B3A57 !important; color: #F9FAFB !important; }
      .button { background: #7CD4FD !important; color: #062C41 !important; }
    }
  </style>
</head>
<body class="background" style="margin: 0; background: #F2F4F7;">
  <table role="presentation" class="background" width="100%" cellpadding="0" cellspacing="0" style="background: #F2F4F7;">
    <tr>
      <td align="center" style="padding: 32px 20px;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; font-family: 'DM Sans', -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;">
          <tr>
            <td style="padding: 0 8px 24px;">
              <table role="presentation" cellpadding="0" cellspacing="0">
                <tr>
                  {#- Gmail removes SVG and negative margins, so three cells draw the overlapping circles. #}
                  <td width="14" height="26" style="background: #0EA5E9; border-radius: 13px 0 0 13px;"></td>
                  <td width="12" style="background: linear-gradient(90deg, #0EA5E9 50%, #FDB022 50%);">
                    <div style="height: 22px; border-radius: 50%; background: #FEF0C7;"></div>
                  </td>
                  <td width="14" style="background: #FDB022; border-radius: 0 13px 13px 0;"></td>
                  <td class="text" style="padding-left: 10px; color: #101828; font-size: 18px; font-weight: 700;">Coincide</td>
                </tr>
              </table>
            </td>
          </tr>
          <tr>
            <td class="surface" style="padding: 32px 24px; border-radius: 28px; background: #FFFFFF;">
              <h1 class="text" style="margin: 0 0 12px; color: #101828; font-size: 30px; line-height: 36px; letter-spacing: -0.6px;">{% block heading %}{% endblock %}</h1>
              <p class="secondary-text" style="margin: 0 0 24px; color: #475467; font-size: 16px; line-height: 24px;">{% block introduction %}{% endblock %}</p>
              {% block content %}{% endblock %}
              <p class="secondary-text" style="margin: 16px 0 0; color: #475467; font-size: 14px; line-height: 20px; text-align: center;">{% block expiry %}{% endblock %}</p>
            </td>
          </tr>
          <tr>
            <td class="secondary-text" style="padding: 24px 8px 0; color: #475467; font-size: 14px; line-height: 20px;">{% block footer %}{% endblock %}</td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
