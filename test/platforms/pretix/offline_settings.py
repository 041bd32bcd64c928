"""pretix's own settings, with no e-mail. Its other outside calls are periodic tasks, never run here."""
from pretix.settings import *  # noqa

EMAIL_BACKEND = EMAIL_CUSTOM_SMTP_BACKEND = "django.core.mail.backends.dummy.EmailBackend"
