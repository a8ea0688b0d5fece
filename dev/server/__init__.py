import logging

from waypost.core.logs import configure_logging

# The preview's panel polls every second, which would bury the sign-in codes in request logs.
configure_logging(level=logging.WARNING)
