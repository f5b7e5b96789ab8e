from lamella.core.jobs import Job
from lamella.search.alerts import send_listing_alerts

JOBS = [Job(send_listing_alerts, interval_seconds=2)]
