from murada.accounts.models.relationships import Block, UserFollow
from murada.accounts.models.user import User

__all__ = ["Block", "User", "UserFollow"]
