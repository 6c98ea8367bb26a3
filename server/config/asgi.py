import gc

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path
from django.utils.module_loading import import_string

# Loads the Django apps, which the consumer's module needs at import.
http_application = get_asgi_application()
consumer_class = import_string("murada.social.consumers.SocialConsumer")

# A request allocates thousands of short-lived objects. With the default threshold of 700, garbage
# collection takes about a twentieth of its time.
gc.set_threshold(20_000)

# The socket needs no origin check: it is authorised by a bearer token, never by a cookie.
application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter([path("ws", consumer_class.as_asgi())])}
)
