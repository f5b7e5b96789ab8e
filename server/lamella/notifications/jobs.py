from lamella.core.jobs import Job
from lamella.notifications.egg_reminders import send_egg_reminders

JOBS = [Job(send_egg_reminders, interval_seconds=60)]
