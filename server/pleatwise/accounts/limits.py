"""Rate limits of the account routes. They apply whether or not an address has an account."""

from datetime import timedelta

from pleatwise.core.rate_limits import RateLimit

REQUESTS_PER_CLIENT = RateLimit("auth_requests_per_client", 100, timedelta(minutes=15))
PASSWORD_ATTEMPTS_PER_ACCOUNT = RateLimit("password_attempts", 10, timedelta(minutes=15))
MAILS_PER_CLIENT = RateLimit("mails_per_client", 30, timedelta(hours=1))
MAILS_PER_ADDRESS_HOURLY = RateLimit("mails_per_address_hourly", 5, timedelta(hours=1))
MAILS_PER_ADDRESS_DAILY = RateLimit("mails_per_address_daily", 10, timedelta(days=1))
