from murada.common.throttles import WriteThrottle


class RoutingThrottle(WriteThrottle):
    scope = "routing"
