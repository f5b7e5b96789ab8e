from lamella.chat.connection_service import close_expired_sockets
from lamella.core.jobs import Job

JOBS = [Job(close_expired_sockets, interval_seconds=60)]
