from sorella.accounts.sign_in import delete_expired_codes
from sorella.accounts.tokens import delete_expired_tokens
from sorella.core.jobs import Job

JOBS: list[Job] = [delete_expired_codes, delete_expired_tokens]
