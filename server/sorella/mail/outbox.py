from sorella.context import Context
from sorella.mail.models import QueuedMail


def queue_mail(context: Context, user_id: str, subject: str, body: str) -> None:
    """Queue a plain-text message in the caller's transaction. The worker sends it."""
    now = context.get_time()
    context.session.add(
        QueuedMail(user_id=user_id, subject=subject, body=body, next_attempt_at=now, created_at=now)
    )
