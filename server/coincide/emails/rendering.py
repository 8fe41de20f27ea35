from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from coincide.emails.sender import Email

TEMPLATES = Environment(
    loader=PackageLoader("coincide.emails"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def render_email(template_name: str, *, recipient: str, subject: str, **variables: object) -> Email:
    """Render `template_name`.txt and `template_name`.html as the two bodies of one e-mail."""
    return Email(
        recipient=recipient,
        subject=subject,
        text=TEMPLATES.get_template(f"{template_name}.txt").render(variables),
        html=TEMPLATES.get_template(f"{template_name}.html").render(variables, subject=subject),
    )
