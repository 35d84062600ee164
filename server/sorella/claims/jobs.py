from sorella.core.jobs import Job

JOBS: list[Job] = []
