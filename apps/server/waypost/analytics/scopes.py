from dataclasses import dataclass
from typing import Literal, Self
from uuid import UUID

from sqlalchemy import ColumnElement

from waypost.visits.models import Visit


@dataclass(frozen=True)
class Scope:
    """The visits of one target, or of all targets of an account."""

    id: UUID
    # The column of `visits` and `rollup_cursors` that holds `id`.
    column_name: Literal["owner_id", "target_id"]

    @classmethod
    def from_account(cls, owner_id: UUID) -> Self:
        return cls(owner_id, "owner_id")

    @classmethod
    def from_target(cls, target_id: UUID) -> Self:
        return cls(target_id, "target_id")

    @property
    def visit_filter(self) -> ColumnElement[bool]:
        return Visit.__table__.c[self.column_name] == self.id
