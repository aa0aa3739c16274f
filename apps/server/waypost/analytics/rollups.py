"""Keeps the rollups in step with the visits, in the transaction that stores them.

Upserting every dimension for every visit would cost several times the visit's own insert. So a
scope's newest visits stay raw, and are added to its rollups together once there are enough of
them. `RollupCursor` records the boundary. Locks are taken in one order: targets, then accounts.
"""

from collections.abc import Iterable
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CTE,
    Connection,
    Date,
    FromClause,
    Select,
    Uuid,
    any_,
    bindparam,
    cast,
    delete,
    func,
    literal,
    literal_column,
    select,
    true,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert

from waypost.analytics.dimensions import DIMENSIONS, unpivot_dimensions
from waypost.analytics.models import DimensionTotal, QuarterHourTotal, RollupCursor
from waypost.analytics.scopes import Scope
from waypost.pages.tap_totals import build_tap_total_statement
from waypost.visits.models import Visit

# How many visits stay raw at most. An account's visits spread over all its links and
# destinations, so it takes more of them to share a rollup row.
TARGET_CHUNK_SIZE = 1000
ACCOUNT_CHUNK_SIZE = 10_000

RollupModel = type[QuarterHourTotal | DimensionTotal]

_SELECT_DUE_ACCOUNTS = select(RollupCursor.scope_id).where(
    RollupCursor.scope_id == any_(cast(bindparam("owner_ids"), ARRAY(Uuid))),
    RollupCursor.pending_count >= bindparam("chunk_size"),
)


def build_rollup_statements(visits: CTE) -> list[Insert]:
    """`visits` holds the new rows. The statements run as part of the one that inserts them.

    They lock and count up the accounts' cursors, and roll up the visits that arrive late: those
    from before a cursor, which no later chunk would include.
    """
    owner_id = visits.c.owner_id
    counts = insert(RollupCursor).from_select(
        ["scope_id", "owner_id", "pending_count"],
        select(owner_id.label("scope_id"), owner_id, func.count())
        .group_by(owner_id)
        .order_by(owner_id),
    )
    # RETURNING gives the cursor as it is once locked, which the statement's snapshot may not.
    accounts = (
        counts.on_conflict_do_update(
            index_elements=[RollupCursor.scope_id],
            set_={"pending_count": RollupCursor.pending_count + counts.excluded.pending_count},
        )
        .returning(RollupCursor.scope_id, RollupCursor.rolled_up_until)
        .cte("accounts")
    )
    late_visits = union_all(
        *(
            select(cursors.c.scope_id, visits).where(
                cursors.c.scope_id == scope_id, visits.c.at < cursors.c.rolled_up_until
            )
            for cursors, scope_id in [
                (accounts, owner_id),
                (RollupCursor.__table__, visits.c.target_id),
            ]
        )
    ).cte("late_visits")
    return [*_build_upserts(late_visits), build_tap_total_statement(visits)]


def roll_up_full_chunks(
    connection: Connection, target_counts: Iterable[tuple[UUID, UUID, int, int]]
) -> None:
    """Call after the insert, with the `TargetCount` of each target that got visits."""
    owner_ids = set()
    for owner_id, target_id, visit_count, added_count in target_counts:
        owner_ids.add(owner_id)
        if visit_count % TARGET_CHUNK_SIZE < added_count:
            roll_up_scope(connection, Scope.from_target(target_id))
    parameters = {"owner_ids": list(owner_ids), "chunk_size": ACCOUNT_CHUNK_SIZE}
    for owner_id in connection.scalars(_SELECT_DUE_ACCOUNTS, parameters).all():
        roll_up_scope(connection, Scope.from_account(owner_id))


def roll_up_scope(connection: Connection, scope: Scope) -> None:
    """Add all raw visits of `scope` to its rollups. The caller has locked a target's slug."""
    rolled_up_until = connection.scalar(
        insert(RollupCursor)
        .values({"scope_id": scope.id, scope.column_name: scope.id})
        .on_conflict_do_update(index_elements=[RollupCursor.scope_id], set_={"pending_count": 0})
        .returning(RollupCursor.rolled_up_until)
    )
    visits = (
        select(literal(scope.id).label("scope_id"), Visit)
        .where(scope.visit_filter, Visit.at >= rolled_up_until)
        .cte("raw_visits")
    )
    end = select(func.max(visits.c.at) + timedelta(microseconds=1)).scalar_subquery()
    connection.execute(
        update(RollupCursor)
        .where(RollupCursor.scope_id == scope.id)
        .values(rolled_up_until=func.coalesce(end, rolled_up_until))
        .add_cte(*(statement.cte() for statement in _build_upserts(visits)))
    )


def subtract_target_from_account(connection: Connection, owner_id: UUID, target_id: UUID) -> None:
    """Call before deleting a target, in the same transaction and with its slug locked."""
    target = Scope.from_target(target_id)
    if not connection.scalar(select(select(Visit.id).where(target.visit_filter).exists())):
        return
    roll_up_scope(connection, target)
    roll_up_scope(connection, Scope.from_account(owner_id))
    for model in (QuarterHourTotal, DimensionTotal):
        _subtract_rollup(connection, model, owner_id, target_id)


def _subtract_rollup(
    connection: Connection, model: RollupModel, owner_id: UUID, target_id: UUID
) -> None:
    account_rows = model.__table__
    target_rows = account_rows.alias("target_rows")
    matches = [
        account_rows.c.scope_id == owner_id,
        target_rows.c.scope_id == target_id,
        *(
            key == target_rows.c[key.name]
            for key in account_rows.primary_key
            if key.name != "scope_id"
        ),
    ]
    difference = account_rows.c.visit_count - target_rows.c.visit_count
    connection.execute(delete(model).where(*matches, difference == 0))
    connection.execute(update(model).where(*matches).values(visit_count=difference))


def _build_upserts(visits: FromClause) -> list[Insert]:
    """`visits` has the columns of a visit, and the `scope_id` of the rollups to add it to."""
    start_at = func.date_bin(
        literal_column("interval '15 minutes'"), visits.c.at, literal_column("timestamptz 'epoch'")
    )
    quarter_hours = select(visits.c.scope_id, start_at).where(visits.c.block_id.is_(None))

    dimensions = unpivot_dimensions(visits, DIMENSIONS)
    # The connection's time zone is UTC.
    day = cast(visits.c.at, Date)
    dimension_values = (
        select(visits.c.scope_id, dimensions.c.dimension, day, dimensions.c.value)
        .join_from(visits, dimensions, true())
        .where(dimensions.c.value.is_not(None))
    )
    return [
        _build_upsert(QuarterHourTotal, quarter_hours),
        _build_upsert(DimensionTotal, dimension_values),
    ]


def _build_upsert(model: RollupModel, keys: Select[*tuple[Any, ...]]) -> Insert:
    """Add 1 to the row of `model` for each row of `keys`, which selects its primary key."""
    key_names = [key.name for key in model.__table__.primary_key]
    statement = insert(model).from_select(
        [*key_names, "visit_count"], keys.add_columns(func.count()).group_by(*keys.selected_columns)
    )
    return statement.on_conflict_do_update(
        index_elements=key_names,
        set_={"visit_count": model.visit_count + statement.excluded.visit_count},
    )
