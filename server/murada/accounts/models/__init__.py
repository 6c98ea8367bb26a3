from murada.accounts.models.relationships import Block, UserFollow
from murada.accounts.models.sessions import Device, Session
from murada.accounts.models.sign_in import Identity, SignInLink
from murada.accounts.models.user import User

__all__ = ["Block", "Device", "Identity", "Session", "SignInLink", "User", "UserFollow"]
