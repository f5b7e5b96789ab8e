from lamella.core.jobs import Job
from lamella.search import models as models

JOBS: list[Job] = []
