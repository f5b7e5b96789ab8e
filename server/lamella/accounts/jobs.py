from lamella.core.jobs import Job

JOBS: list[Job] = []
