from sorella.accounts.tokens import delete_expired_tokens
from sorella.core.jobs import Job

JOBS: list[Job] = [delete_expired_tokens]
