from datetime import date, datetime
from zoneinfo import ZoneInfo


def get_local_date(now: datetime, *, time_zone: str) -> date:
    return now.astimezone(ZoneInfo(time_zone)).date()
